import type { EditorView } from '@codemirror/view';
import type {
  HostMessage,
  MessageOfType,
  TextSelection,
} from '../src/editor/protocol';
import { editorCommands, insertText } from './commands';
import { scheduleIndexing } from './createTextLineSource';
import { createDocumentSync, type PostMessage } from './documentSync';
import {
  baseExtensions,
  endComposition,
  remeasureLines,
  showState,
} from './editorView';
import { setMarkers } from './extensions/diagnosticMarkers';
import { createHostReporter, reportCaret } from './extensions/hostReporter';
import { createKeyBindings } from './extensions/keyBindings';
import { configureOptions, reconfigureOptions } from './extensions/options';
import { createPinchGesture } from './extensions/pinchGesture';
import { scrollToSelection } from './extensions/scrolling';
import { setSearch } from './extensions/searchHighlights';
import { getOffset } from './positions';
import type { WorkerClient } from './workerClient';

/** The messages that change the text or the selection. */
const EDITING_MESSAGE_TYPES: HostMessage['type'][] = [
  'loadDocument',
  'applyEdit',
  'selectRange',
  'goToPosition',
  'runCommand',
  'insertText',
];

function showSelection(view: EditorView, selection: TextSelection): void {
  view.dispatch({ selection, effects: scrollToSelection(view, selection) });
}

export function createMessageHandler(
  postMessage: PostMessage,
  workerClient: WorkerClient,
): (message: HostMessage) => void {
  const sync = createDocumentSync(postMessage);
  const extensions = [
    baseExtensions,
    createKeyBindings(postMessage),
    createPinchGesture(postMessage),
    createHostReporter(sync, postMessage),
  ];
  let currentView: EditorView | null = null;

  function loadDocument(message: MessageOfType<'loadDocument'>): void {
    const state = sync.loadDocument(message, [
      configureOptions(message.options),
      extensions,
    ]);
    currentView = showState(currentView, state);
    postMessage({ type: 'documentLoaded' });
    reportCaret(state, sync, postMessage);
    scheduleIndexing(state.doc);
  }

  async function runTask({
    taskId,
    task,
  }: MessageOfType<'runTask'>): Promise<void> {
    const version = sync.getVersion();
    if (!currentView || !version) {
      postMessage({ type: 'taskFailed', taskId });
      return;
    }
    const result = await workerClient.sendRequest(task, currentView.state.doc);
    postMessage(
      result
        ? { type: 'taskFinished', taskId, version, result }
        : { type: 'taskFailed', taskId },
    );
  }

  function updateView(
    view: EditorView,
    message: Exclude<HostMessage, { type: 'loadDocument' | 'runTask' }>,
  ): void {
    switch (message.type) {
      case 'applyEdit': {
        const transaction = sync.applyEdit(view.state, message);
        if (transaction) {
          view.dispatch(transaction);
          view.dispatch({
            effects: scrollToSelection(view, view.state.selection.main),
          });
        }
        break;
      }
      case 'setOptions':
        view.dispatch({ effects: reconfigureOptions(message.options) });
        remeasureLines(view);
        break;
      case 'selectRange':
        if (sync.isCurrentVersion(message.version)) {
          const { start, end } = message.range;
          showSelection(view, { anchor: start, head: end });
        }
        break;
      case 'setMarkers':
        if (sync.isCurrentVersion(message.version)) {
          view.dispatch({ effects: setMarkers.of(message.markers) });
        }
        break;
      case 'setSearch':
        view.dispatch({ effects: setSearch.of(message) });
        break;
      case 'goToPosition': {
        const offset = getOffset(view.state.doc, message.position);
        showSelection(view, { anchor: offset, head: offset });
        break;
      }
      case 'runCommand':
        editorCommands[message.command](view);
        break;
      case 'insertText':
        insertText(view, message.text);
        break;
      case 'focusEditor':
        view.focus();
        break;
      case 'blurEditor':
        view.contentDOM.blur();
        break;
    }
  }

  return message => {
    if (currentView && EDITING_MESSAGE_TYPES.includes(message.type)) {
      endComposition(currentView);
    }
    if (message.type === 'loadDocument') loadDocument(message);
    else if (message.type === 'runTask') void runTask(message);
    else if (currentView) updateView(currentView, message);
  };
}
