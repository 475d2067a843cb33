import type { Finding } from '../finding';
import type { TextEdit } from '../textEdit';

/** A hypothesis about a syntax error: the mistake, and the edit that would undo it. */
export interface Repair {
  finding: Omit<Finding, 'fix'>;
  /** Replaces a message that names the edit, when another edit is about as likely. */
  ambiguousMessage?: string;
  edit: TextEdit;
  /** Absent when the edit is too much of a guess to offer as a fix. */
  label: string | undefined;
  /** How unlikely the mistake is, on the scale of layout/conventions.ts. */
  cost: number;
  /** The line shows the mistake by itself, so the repair counts even if the next line is invalid too. */
  isHighConfidence: boolean;
}

/** Returns the repair's finding, with its edit as the fix if it has a label. */
export function createFinding({ finding, edit, label }: Repair): Finding {
  return label === undefined
    ? finding
    : { ...finding, fix: { label, ...edit } };
}
