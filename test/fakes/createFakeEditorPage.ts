import { EditorState, type TransactionSpec } from '@codemirror/state';
import type { HostMessage, PageMessage } from '../../src/editor/protocol';
import {
  createDocumentSync,
  getTextSelection,
} from '../../webview/documentSync';
import { runTask } from '../../webview/worker/runTask';

interface WorkerBehavior {
  delayMs: number;
  shouldFail: boolean;
}

export type FakeEditorPage = ReturnType<typeof createFakeEditorPage>;

/** The page's real protocol code and worker tasks, on a CodeMirror state without a view. */
export function createFakeEditorPage(
  postMessage: (message: PageMessage) => void,
  worker: WorkerBehavior = { delayMs: 0, shouldFail: false },
) {
  const sync = createDocumentSync(postMessage);
  let state = EditorState.create();

  function reportCaret() {
    const { head } = state.selection.main;
    const line = state.doc.lineAt(head);
    postMessage({
      type: 'caretChanged',
      epoch: sync.getVersion()!.epoch,
      selection: getTextSelection(state),
      position: { line: line.number, col: head - line.from + 1 },
      keyPath: [],
    });
  }

  function dispatchTransaction(spec: TransactionSpec) {
    if (!sync.getVersion()) return;
    const transaction = state.update(spec);
    state = transaction.state;
    sync.reportTransaction(transaction);
    reportCaret();
  }

  function handleMessage(message: HostMessage) {
    if (message.type === 'loadDocument') {
      state = sync.loadDocument(message);
      postMessage({ type: 'documentLoaded' });
      reportCaret();
    } else if (message.type === 'applyEdit') {
      const transaction = sync.applyEdit(state, message);
      if (!transaction) return;
      state = transaction.state;
      reportCaret();
    } else if (
      message.type === 'selectRange' &&
      sync.isCurrentVersion(message.version)
    ) {
      dispatchTransaction({
        selection: { anchor: message.range.start, head: message.range.end },
      });
    } else if (message.type === 'goToPosition') {
      const { line, col } = message.position;
      dispatchTransaction({
        selection: { anchor: state.doc.line(line).from + col - 1 },
      });
    } else if (message.type === 'runTask') {
      const { taskId, task } = message;
      const version = sync.getVersion();
      const response: PageMessage =
        worker.shouldFail || !version
          ? { type: 'taskFailed', taskId }
          : {
              type: 'taskFinished',
              taskId,
              version,
              result: runTask(state.doc.toString(), task),
            };
      if (worker.delayMs > 0)
        setTimeout(() => postMessage(response), worker.delayMs);
      else postMessage(response);
    }
  }

  postMessage({ type: 'pageReady' });
  return {
    getState: () => state,
    dispatchTransaction,
    handleMessage,
    postMessage,
  };
}
