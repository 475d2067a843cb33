// The page's half of the `epoch` and `changeCount` protocol. It uses no DOM.

import {
  Annotation,
  EditorState,
  Text,
  type ChangeSet,
  type Extension,
  type Transaction,
} from '@codemirror/state';
import type {
  DocumentVersion,
  MessageOfType,
  PageMessage,
  TextChange,
  TextSelection,
} from '../src/editor/protocol';
import { MAX_FILE_SIZE } from '../src/files/limits';
import { getChangeKind } from './changeKind';

export type PostMessage = (message: PageMessage) => void;

export interface DocumentSync {
  /** Returns null while the page waits for `loadDocument`. */
  getVersion: () => DocumentVersion | null;
  isCurrentVersion: (version: DocumentVersion) => boolean;
  /** Starts the message's epoch and returns the state to show. */
  loadDocument: (
    message: MessageOfType<'loadDocument'>,
    extensions?: Extension,
  ) => EditorState;
  /** Returns the transaction to apply, or null if the page needs `loadDocument` instead. */
  applyEdit: (
    state: EditorState,
    message: MessageOfType<'applyEdit'>,
  ) => Transaction | null;
  /** Call with each applied transaction. Sends `textChanged` for the page's own changes. */
  reportTransaction: (transaction: Transaction) => void;
}

const isHostEdit = Annotation.define<boolean>();

export function getTextSelection(state: EditorState): TextSelection {
  const { anchor, head } = state.selection.main;
  return { anchor, head };
}

// The host sends only LF, and this split is faster than CodeMirror's regular expression.
function createText(text: string): Text {
  return Text.of(text.split('\n'));
}

function clampSelection(
  { anchor, head }: TextSelection,
  length: number,
): TextSelection {
  return { anchor: Math.min(anchor, length), head: Math.min(head, length) };
}

function listChanges(changeSet: ChangeSet): TextChange[] {
  const changes: TextChange[] = [];
  changeSet.iterChanges((start, end, _newStart, _newEnd, inserted) => {
    changes.push({ start, end, insertedText: inserted.toString() });
  });
  return changes;
}

function isPageChange(transaction: Transaction): boolean {
  return transaction.docChanged && !transaction.annotation(isHostEdit);
}

function exceedsSizeLimit(transaction: Transaction): boolean {
  const { length, newLength } = transaction.changes;
  return (
    newLength > Math.max(length, MAX_FILE_SIZE) &&
    getChangeKind(transaction) === 'command'
  );
}

export function createDocumentSync(postMessage: PostMessage): DocumentSync {
  let version: DocumentVersion | null = null;

  const changeFilter = EditorState.transactionFilter.of(transaction => {
    if (!isPageChange(transaction)) return transaction;
    if (!version) return [];
    if (!exceedsSizeLimit(transaction)) return transaction;
    postMessage({ type: 'sizeLimitExceeded' });
    return [];
  });

  function isCurrentVersion({ epoch, changeCount }: DocumentVersion): boolean {
    return version?.epoch === epoch && version.changeCount === changeCount;
  }

  return {
    getVersion: () => version,
    isCurrentVersion,

    loadDocument({ epoch, text, selection }, extensions = []) {
      version = { epoch, changeCount: 0 };
      return EditorState.create({
        doc: createText(text),
        selection: clampSelection(selection, text.length),
        extensions: [changeFilter, extensions],
      });
    },

    applyEdit(state, message) {
      if (!version) return null;
      const { start, end, insertedText } = message.change;
      const length = state.doc.length - (end - start) + insertedText.length;
      if (
        !isCurrentVersion(message.version) ||
        end > state.doc.length ||
        length !== message.resultLength
      ) {
        version = null;
        postMessage({ type: 'pageReady' });
        return null;
      }
      version = { epoch: version.epoch + 1, changeCount: 0 };
      return state.update({
        changes: { from: start, to: end, insert: createText(insertedText) },
        selection: clampSelection(message.selection, length),
        annotations: isHostEdit.of(true),
      });
    },

    reportTransaction(transaction) {
      if (!version || !isPageChange(transaction)) return;
      version = { ...version, changeCount: version.changeCount + 1 };
      postMessage({
        type: 'textChanged',
        epoch: version.epoch,
        kind: getChangeKind(transaction),
        changes: listChanges(transaction.changes),
        selectionBefore: getTextSelection(transaction.startState),
        selectionAfter: getTextSelection(transaction.state),
        resultLength: transaction.changes.newLength,
      });
    },
  };
}
