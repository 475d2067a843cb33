import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, highlightActiveLineGutter } from '@codemirror/view';
import { diagnosticMarkers } from './extensions/diagnosticMarkers';
import { foldingGutters } from './extensions/folding';
import { indentation } from './extensions/indentation';
import { invisibleCharacters } from './extensions/invisibleCharacters';
import { revealCaretOnResize } from './extensions/scrolling';
import { searchHighlights } from './extensions/searchHighlights';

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
];

export function createEditorView(state: EditorState): EditorView {
  // With EditContext, Android omits Select all from its menu and SwiftKey can crash.
  // The flag is absent from CodeMirror's types.
  Object.assign(EditorView, { EDIT_CONTEXT: false });
  return new EditorView({ state, parent: document.body });
}

/** An Android keyboard duplicates the word that it composes if a script edits the text. */
export function endComposition(view: EditorView): void {
  if (IS_ANDROID && view.compositionStarted && view.hasFocus) {
    view.contentDOM.blur();
    view.focus();
  }
}
