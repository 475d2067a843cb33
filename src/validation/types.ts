/** Replaces the range `start` to `end` of the validated text with `insertedText`. */
export interface QuickFix {
  label: string;
  start: number;
  end: number;
  insertedText: string;
}

export interface Diagnostic {
  /** Identifies the check. `tooComplex` means that the text was not checked. */
  code: string;
  /** A heading of a few words, such as "Duplicate key". */
  title: string;
  message: string;
  /** 1-based. */
  line: number;
  /** 1-based, in UTF-16 code units. */
  col: number;
  fix?: QuickFix;
}

export interface ValidationResult {
  ok: boolean;
  documentCount: number;
  errors: Diagnostic[];
  warnings: Diagnostic[];
  checkedAt: number;
}
