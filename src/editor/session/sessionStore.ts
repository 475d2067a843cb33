import { createStore, type StoreApi } from 'zustand';
import type { DecodedText } from '../../files/encoding';
import type { FileReference } from '../../files/fileStore';
import type { ValidationResult } from '../../validation/types';
import type { TextPosition, TextSelection } from '../protocol';
import { detectLineEnding, type LineEnding } from '../text/lineEndings';
import { createMappedText, type MappedText } from '../text/mappedText';
import type { EditHistory } from './editHistory';

interface OpenedDocument extends DecodedText {
  /** Null for a document that Save cannot write in place. */
  file: FileReference | null;
  displayName: string;
  /** The file's bytes as last read or written; null if there is no file, or it is too large to read. */
  fileBytes: Uint8Array | null;
}

export interface EditorSession extends OpenedDocument, MappedText, EditHistory {
  id: string;
  /** False while the app has no document. */
  isOpen: boolean;
  savedText: string;
  /** Anything but `current` means that the file no longer holds `savedText`. */
  fileStatus: 'current' | 'changed' | 'missing' | 'damaged';
  /** Whether closing the editor would lose text. */
  dirty: boolean;
  /** Used for each new line break. */
  lineEnding: LineEnding;
  validation: ValidationResult | null;
  validatedText: string | null;
  /** Suspends Check while typing, because the check itself may have crashed the page. */
  hasValidationFailed: boolean;
  /** In page offsets. */
  pageSelection: TextSelection;
  caret: TextPosition;
  keyPath: string[];
  /** Once set, being offline shows the banner and not the gate, also after a save. */
  usesOfflineBanner: boolean;
  /** Whether the user chose to leave in the unsaved-changes prompt. */
  isLeavingThroughPrompt: boolean;
}

export type SessionStore = StoreApi<EditorSession>;

export const UNTITLED_DOCUMENT: OpenedDocument = {
  file: null,
  displayName: 'Untitled.yaml',
  fileBytes: null,
  text: '',
  hasBom: false,
};

let sessionCount = 0;

export function createSession(document: OpenedDocument): EditorSession {
  return {
    ...document,
    ...createMappedText(document.text),
    id: String(++sessionCount),
    isOpen: true,
    savedText: document.text,
    fileStatus: 'current',
    dirty: false,
    lineEnding: detectLineEnding(document.text),
    undoStack: [],
    redoStack: [],
    isTyping: false,
    validation: null,
    validatedText: null,
    hasValidationFailed: false,
    pageSelection: { anchor: 0, head: 0 },
    caret: { line: 1, col: 1 },
    keyPath: [],
    usesOfflineBanner: false,
    isLeavingThroughPrompt: false,
  };
}

export function createClosedSession(): EditorSession {
  return { ...createSession(UNTITLED_DOCUMENT), isOpen: false };
}

export function createSessionStore(): SessionStore {
  return createStore(createClosedSession);
}

/** Applies `changes` and derives `dirty`. Use it to change `text`, `savedText` or `fileStatus`. */
export function updateSession(
  store: SessionStore,
  changes: Partial<EditorSession>,
): void {
  const { text, savedText, fileStatus } = { ...store.getState(), ...changes };
  store.setState({
    ...changes,
    dirty: fileStatus !== 'current' || text !== savedText,
  });
}

/** Returns the last validation result, or null if the text has changed since. */
export function getCurrentValidation(
  session: EditorSession,
): ValidationResult | null {
  return session.validatedText === session.text ? session.validation : null;
}
