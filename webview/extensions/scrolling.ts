import type { Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';

const HORIZONTAL_MARGIN = 32;
const VERTICAL_MARGIN = 24;

function isOnScreen(view: EditorView, offset: number): boolean {
  const isRendered = offset >= view.viewport.from && offset <= view.viewport.to;
  const target = isRendered ? view.coordsAtPos(offset) : null;
  if (!target) return false;
  const { top, bottom } = view.scrollDOM.getBoundingClientRect();
  return target.top >= top && target.bottom <= bottom;
}

/** Scrolls the selection into view, to the centre if it is off screen. */
export function revealSelection(view: EditorView): void {
  const { main } = view.state.selection;
  view.dispatch({
    effects: EditorView.scrollIntoView(main, {
      y: isOnScreen(view, main.head) ? 'nearest' : 'center',
      xMargin: HORIZONTAL_MARGIN,
    }),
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
