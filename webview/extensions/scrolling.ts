import {
  EditorSelection,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import type { TextSelection } from '../../src/editor/protocol';

const HORIZONTAL_MARGIN = 32;
const VERTICAL_MARGIN = 24;

function isOnScreen(view: EditorView, offset: number): boolean {
  const isRendered = offset >= view.viewport.from && offset <= view.viewport.to;
  const target = isRendered ? view.coordsAtPos(offset) : null;
  if (!target) return false;
  const { top, bottom } = view.scrollDOM.getBoundingClientRect();
  return target.top >= top && target.bottom <= bottom;
}

/** Returns the effect that scrolls to `selection`, and centres it unless `view` shows it already. */
export function scrollToSelection(
  view: EditorView | null,
  { anchor, head }: TextSelection,
): StateEffect<unknown> {
  return EditorView.scrollIntoView(EditorSelection.range(anchor, head), {
    y: view && isOnScreen(view, head) ? 'nearest' : 'center',
    xMargin: HORIZONTAL_MARGIN,
  });
}

/** Keeps the caret visible when the keyboard or a panel makes the focused page shorter. */
export const revealCaretOnResize: Extension = ViewPlugin.define(view => {
  let previousHeight = 0;
  const observer = new ResizeObserver(([{ contentRect }]) => {
    if (contentRect.height < previousHeight && view.hasFocus) {
      view.dispatch({
        effects: EditorView.scrollIntoView(view.state.selection.main.head, {
          yMargin: VERTICAL_MARGIN,
        }),
      });
    }
    previousHeight = contentRect.height;
  });
  observer.observe(view.dom);
  return { destroy: () => observer.disconnect() };
});
