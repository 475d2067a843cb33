import {
  codeFolding,
  foldedRanges,
  foldEffect,
  unfoldEffect,
} from '@codemirror/language';
import {
  EditorState,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import {
  gutter,
  lineNumbers,
  type BlockInfo,
  type EditorView,
  type GutterMarker,
} from '@codemirror/view';
import { findFoldEnd, isFoldable } from '../../src/syntax/folds';
import { createTextLineSource } from '../createTextLineSource';
import { GutterClassMarker } from './GutterClassMarker';

const foldableMarker = new GutterClassMarker('foldable');
const foldedMarker = new GutterClassMarker('folded');

/** Returns the effects that open each fold which touches the range `start` to `end`. */
function listUnfoldEffects(
  state: EditorState,
  start: number,
  end: number,
): StateEffect<unknown>[] {
  const effects: StateEffect<unknown>[] = [];
  foldedRanges(state).between(start, end, (from, to) => {
    effects.push(unfoldEffect.of({ from, to }));
  });
  return effects;
}

function getFoldMarker(
  view: EditorView,
  block: BlockInfo,
): GutterMarker | null {
  const { doc } = view.state;
  const line = doc.lineAt(block.from);
  if (block.to > line.to) return foldedMarker;
  return isFoldable(createTextLineSource(doc), line.number)
    ? foldableMarker
    : null;
}

function toggleFold(view: EditorView, block: BlockInfo): boolean {
  const marker = getFoldMarker(view, block);
  if (marker === foldedMarker) {
    view.dispatch({
      effects: listUnfoldEffects(view.state, block.from, block.to),
    });
  } else if (marker === foldableMarker) {
    const { doc, selection } = view.state;
    const { number, to: from } = doc.lineAt(block.from);
    const { to } = doc.line(findFoldEnd(createTextLineSource(doc), number));
    const hidesSelection =
      selection.main.to > from && selection.main.from <= to;
    view.dispatch({
      effects: foldEffect.of({ from, to }),
      selection: hidesSelection ? { anchor: from } : undefined,
    });
  }
  return marker !== null;
}

// CodeMirror unfolds only for a caret strictly inside a fold. This adds a jump to the end
// of a fold, and an edit of its header or content, so that no text changes unseen.
const unfoldTargets = EditorState.transactionExtender.of(transaction => {
  const { startState, changes, selection } = transaction;
  const isJump = selection && !transaction.isUserEvent('select');
  const effects: StateEffect<unknown>[] = [];
  foldedRanges(startState).between(0, startState.doc.length, (start, end) => {
    const from = changes.mapPos(start, 1);
    const to = changes.mapPos(end, -1);
    if (
      (isJump && selection.main.head === to) ||
      changes.touchesRange(startState.doc.lineAt(start).from, end)
    ) {
      effects.push(unfoldEffect.of({ from, to }));
    }
  });
  return effects.length > 0 ? { effects } : null;
});

// Cancelling `mousedown` keeps the focus, and therefore the keyboard, as it is.
const domEventHandlers = { click: toggleFold, mousedown: () => true };

/** The line numbers and fold markers. A tap on either toggles the line's fold. */
export const foldingGutters: Extension = [
  codeFolding(),
  unfoldTargets,
  lineNumbers({ domEventHandlers }),
  gutter({
    class: 'marker-gutter',
    lineMarker: getFoldMarker,
    domEventHandlers,
  }),
];
