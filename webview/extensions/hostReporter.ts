import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { getKeyPath } from '../../src/syntax/getKeyPath';
import { createTextLineSource } from '../createTextLineSource';
import {
  getTextSelection,
  type DocumentSync,
  type PostMessage,
} from '../documentSync';
import { getPosition } from '../positions';

export function reportCaret(
  state: EditorState,
  sync: DocumentSync,
  postMessage: PostMessage,
): void {
  const version = sync.getVersion();
  if (!version) return;
  const selection = getTextSelection(state);
  const position = getPosition(state.doc, selection.head);
  const source = createTextLineSource(state.doc);
  postMessage({
    type: 'caretChanged',
    epoch: version.epoch,
    selection,
    position,
    keyPath: getKeyPath(source, position.line, position.col),
  });
}

/** Sends each change of the text, the selection and the focus to the host at once. */
export function createHostReporter(
  sync: DocumentSync,
  postMessage: PostMessage,
): Extension {
  return EditorView.updateListener.of(update => {
    update.transactions.forEach(sync.reportTransaction);
    if (update.docChanged || update.selectionSet) {
      reportCaret(update.state, sync, postMessage);
    }
    if (update.focusChanged) {
      postMessage({ type: 'focusChanged', hasFocus: update.view.hasFocus });
    }
  });
}
