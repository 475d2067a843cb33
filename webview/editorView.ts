import { EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLineGutter,
  type EditorViewConfig,
} from '@codemirror/view';
import { diagnosticMarkers } from './extensions/diagnosticMarkers';
import { foldingGutters } from './extensions/folding';
import { indentation } from './extensions/indentation';
import { invisibleCharacters } from './extensions/invisibleCharacters';
import { revealCaretOnResize, scrollToSelection } from './extensions/scrolling';
import { searchHighlights } from './extensions/searchHighlights';
import { systemSelectAll } from './extensions/systemSelectAll';

const IS_ANDROID = navigator.userAgent.includes('Android');

// A later extension's marks enclose those of an earlier one.
export const baseExtensions: Extension = [
  EditorView.editorAttributes.of({ id: 'editor' }),
  EditorView.contentAttributes.of({ 'aria-label': 'YAML editor' }),
  EditorState.languageData.of(() => [{ commentTokens: { line: '#' } }]),
  foldingGutters,
  highlightActiveLineGutter(),
  indentation,
  invisibleCharacters,
  diagnosticMarkers,
  searchHighlights,
  revealCaretOnResize,
  systemSelectAll,
];

/** CodeMirror does not notice a font change while the text is shorter than the page. */
export function remeasureLines(view: EditorView): void {
  view.requestMeasure(undefined, { measureContent: true });
}

function createEditorView(config: EditorViewConfig): EditorView {
  // With EditContext, Android omits Select all from its menu and SwiftKey can crash.
  // The flag is absent from CodeMirror's types.
  Object.assign(EditorView, { EDIT_CONTEXT: false });
  const view = new EditorView({ ...config, parent: document.body });
  document.fonts.addEventListener('loadingdone', () => remeasureLines(view));
  return view;
}

/** Shows `state` in `view`, or in a new view if there is none, with its selection visible. */
export function showState(
  view: EditorView | null,
  state: EditorState,
): EditorView {
  const scrollTo = scrollToSelection(view, state.selection.main);
  if (!view) return createEditorView({ state, scrollTo });
  view.setState(state);
  view.dispatch({ effects: scrollTo });
  return view;
}

/** An Android keyboard duplicates the word that it composes if a script edits the text. */
export function endComposition(view: EditorView): void {
  if (IS_ANDROID && view.compositionStarted && view.hasFocus) {
    view.contentDOM.blur();
    view.focus();
  }
}
