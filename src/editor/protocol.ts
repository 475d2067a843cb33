// The JSON messages between React Native (the host) and the editor page.
// Every text and offset in them is in the page's form: LF line endings, no BOM.
// docs/architecture.md explains how `epoch` and `changeCount` keep both sides equal.

import type { OutlineQuery, OutlineResult } from '../outline/types';
import type { Palette } from '../theme/colors';
import type { ValidationResult } from '../validation/types';

export interface TextRange {
  start: number;
  end: number;
}

export interface TextChange extends TextRange {
  insertedText: string;
}

export interface TextSelection {
  anchor: number;
  head: number;
}

/** Both fields are 1-based. */
export interface TextPosition {
  line: number;
  col: number;
}

export interface DocumentVersion {
  /** Incremented by each `loadDocument` and `applyEdit`. */
  epoch: number;
  /** The number of `textChanged` messages in this epoch. */
  changeCount: number;
}

export interface PageOptions {
  colors: Palette;
  isDark: boolean;
  /** In CSS pixels, with the system font scale applied. */
  fontSize: number;
  lineWrap: boolean;
  syntaxHighlight: boolean;
  isScreenReaderEnabled: boolean;
}

export interface SearchPattern {
  query: string;
  matchCase: boolean;
  wholeWord: boolean;
}

export interface DiagnosticMarker extends TextPosition {
  severity: 'error' | 'warning';
}

export type EditorCommand =
  | 'indent'
  | 'outdent'
  | 'toggleComment'
  | 'duplicateLine'
  | 'moveLineUp'
  | 'moveLineDown'
  | 'moveCaretLeft'
  | 'moveCaretRight'
  | 'moveCaretUp'
  | 'moveCaretDown'
  | 'selectAll';

/** `typing` is keyboard input, deletion and IME composition, which may merge into one undo step. */
export type ChangeKind = 'typing' | 'command';

/** A hardware key or system gesture that the host handles. */
export type Shortcut = 'undo' | 'redo' | 'save' | 'search' | 'goToLine';

/** A computation on the page's current text, run in its worker. */
export type WorkerTask =
  { kind: 'validate' } | { kind: 'outline'; query: OutlineQuery };

export interface WorkerResults {
  validate: ValidationResult;
  outline: OutlineResult;
}

export type HostMessage =
  | {
      type: 'loadDocument';
      epoch: number;
      text: string;
      selection: TextSelection;
      options: PageOptions;
    }
  | {
      type: 'applyEdit';
      /** The version that `change` applies to. The next is `epoch + 1`, with `changeCount` 0. */
      version: DocumentVersion;
      change: TextChange;
      selection: TextSelection;
      resultLength: number;
    }
  | { type: 'setOptions'; options: PageOptions }
  // The page ignores the next two unless `version` is its own.
  | { type: 'selectRange'; version: DocumentVersion; range: TextRange }
  | {
      type: 'setMarkers';
      version: DocumentVersion;
      markers: DiagnosticMarker[];
    }
  | {
      type: 'setSearch';
      /** The page finds the visible matches itself. Null removes the highlights. */
      pattern: SearchPattern | null;
      currentMatch: TextRange | null;
    }
  | { type: 'goToPosition'; position: TextPosition }
  | { type: 'runCommand'; command: EditorCommand }
  | { type: 'insertText'; text: string }
  | { type: 'focusEditor' }
  | { type: 'blurEditor' }
  | { type: 'runTask'; taskId: number; task: WorkerTask };

export type PageMessage =
  | { type: 'pageReady' }
  | { type: 'documentLoaded' }
  | {
      type: 'textChanged';
      epoch: number;
      kind: ChangeKind;
      /** Sorted and disjoint, with offsets in the text before the change. */
      changes: TextChange[];
      selectionBefore: TextSelection;
      selectionAfter: TextSelection;
      resultLength: number;
    }
  | {
      // Follows each load, edit and selection change.
      type: 'caretChanged';
      epoch: number;
      selection: TextSelection;
      position: TextPosition;
      keyPath: string[];
    }
  | { type: 'focusChanged'; hasFocus: boolean }
  | { type: 'shortcutPressed'; shortcut: Shortcut }
  // `stepCount` is negative when the fingers move together.
  | { type: 'pinched'; stepCount: number }
  | { type: 'sizeLimitExceeded' }
  | {
      type: 'taskFinished';
      taskId: number;
      /** The version of the text that the task read. */
      version: DocumentVersion;
      result: WorkerResults[WorkerTask['kind']];
    }
  | { type: 'taskFailed'; taskId: number };

export type MessageOfType<Type> = Extract<
  HostMessage | PageMessage,
  { type: Type }
>;
