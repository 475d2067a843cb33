// Commands on whole lines. A folded block counts as part of its header line.

import { foldedRanges, getIndentUnit } from '@codemirror/language';
import type { ChangeSpec, EditorState, Line } from '@codemirror/state';
import type { Command, EditorView } from '@codemirror/view';
import type { TextRange } from '../src/editor/protocol';
import { listLineNumbers } from '../src/syntax/contextLines';
import {
  BLANK_LEVEL,
  getIndentation,
  getLineLevel,
} from '../src/syntax/lineLevels';

function expandToLines(
  state: EditorState,
  start: number,
  end: number,
): TextRange {
  const range = {
    start: state.doc.lineAt(start).from,
    end: state.doc.lineAt(end).to,
  };
  foldedRanges(state).between(range.start, range.end, (from, to) => {
    range.start = Math.min(range.start, state.doc.lineAt(from).from);
    range.end = Math.max(range.end, to);
  });
  return range;
}

/** A selection that ends at the start of a line does not include that line. */
function getSelectedRange(state: EditorState): TextRange {
  const { from, to } = state.selection.main;
  return expandToLines(state, from, Math.max(from, to - 1));
}

function listSelectedLines(state: EditorState): Line[] {
  const { doc } = state;
  const { start, end } = getSelectedRange(state);
  return listLineNumbers(doc.lineAt(start).number, doc.lineAt(end).number).map(
    lineNumber => doc.line(lineNumber),
  );
}

function applyChanges(view: EditorView, changeSpecs: ChangeSpec[]): boolean {
  const changes = view.state.changes(changeSpecs);
  view.dispatch({
    changes,
    selection: view.state.selection.map(changes, 1),
    scrollIntoView: true,
  });
  return true;
}

export function indentLines(view: EditorView): boolean {
  const lines = listSelectedLines(view.state);
  const insert = ' '.repeat(getIndentUnit(view.state));
  return applyChanges(
    view,
    lines
      .filter(line => line.length > 0 || lines.length === 1)
      .map(({ from }) => ({ from, insert })),
  );
}

/**
 * Removes the same number of spaces from each line, which keeps their nesting.
 * CodeMirror's `indentLess` does not, and turns the tabs of a block scalar into spaces.
 */
export function outdentLines(view: EditorView): boolean {
  const lines = listSelectedLines(view.state);
  const spaceCount = lines
    .filter(({ text }) => getLineLevel(text) !== BLANK_LEVEL)
    .reduce(
      (count, { text }) => Math.min(count, getIndentation(text)),
      getIndentUnit(view.state),
    );
  return applyChanges(
    view,
    lines.map(({ from, text }) => ({
      from,
      to: from + Math.min(spaceCount, getIndentation(text)),
    })),
  );
}

/** Swaps the selected lines with the line above or below them. */
export function moveLines(view: EditorView, direction: 'up' | 'down'): boolean {
  const { state } = view;
  const selected = getSelectedRange(state);
  const adjacentOffset =
    direction === 'up' ? selected.start - 1 : selected.end + 1;
  if (adjacentOffset < 0 || adjacentOffset > state.doc.length) return false;
  const adjacent = expandToLines(state, adjacentOffset, adjacentOffset);
  const distance =
    direction === 'up'
      ? adjacent.start - selected.start
      : adjacent.end - selected.end;
  const { anchor, head } = state.selection.main;
  view.dispatch({
    changes: [
      {
        from: selected.start,
        to: selected.end,
        insert: state.sliceDoc(adjacent.start, adjacent.end),
      },
      {
        from: adjacent.start,
        to: adjacent.end,
        insert: state.sliceDoc(selected.start, selected.end),
      },
    ],
    selection: {
      anchor: Math.min(anchor + distance, state.doc.length),
      head: Math.min(head + distance, state.doc.length),
    },
    scrollIntoView: true,
  });
  return true;
}

/** Wraps a command of CodeMirror, which would act on the header of a folded block alone. */
export function includeFoldedLines(command: Command): Command {
  return view => {
    const { doc, selection } = view.state;
    const { start, end } = getSelectedRange(view.state);
    if (
      start < doc.lineAt(selection.main.from).from ||
      end > doc.lineAt(selection.main.to).to
    ) {
      view.dispatch({
        selection: { anchor: end, head: start },
        userEvent: 'select',
      });
    }
    return command(view);
  };
}
