import type { EditorState, Extension, Line } from '@codemirror/state';
import {
  ViewPlugin,
  type DecorationSet,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';

/** Calls `buildDecorations` when the text, the rendered ranges or the result of `getInput` change. */
export function decorateViewport(
  buildDecorations: (view: EditorView) => DecorationSet,
  getInput?: (state: EditorState) => unknown,
): Extension {
  return ViewPlugin.define(
    view => ({
      decorations: buildDecorations(view),
      update(update: ViewUpdate) {
        if (
          update.docChanged ||
          update.viewportChanged ||
          getInput?.(update.startState) !== getInput?.(update.state)
        ) {
          this.decorations = buildDecorations(update.view);
        }
      },
    }),
    { decorations: plugin => plugin.decorations },
  );
}

/** Returns the rendered lines, without those inside a fold. */
export function listViewportLines(view: EditorView): Line[] {
  return view.viewportLineBlocks.map(({ from }) => view.state.doc.lineAt(from));
}
