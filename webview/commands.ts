import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  selectAll,
  toggleLineComment,
} from '@codemirror/commands';
import { getIndentUnit } from '@codemirror/language';
import type { StateCommand } from '@codemirror/state';
import type { Command, EditorView } from '@codemirror/view';
import type { EditorCommand } from '../src/editor/protocol';
import { listAncestorLines } from '../src/syntax/contextLines';
import { getNextIndentation } from '../src/syntax/getNextIndentation';
import { getContentColumn, getIndentation } from '../src/syntax/lineLevels';
import { createTextLineSource } from './createTextLineSource';
import {
  includeFoldedLines,
  indentLines,
  moveLines,
  outdentLines,
} from './lineCommands';

type CommandTarget = Parameters<StateCommand>[0];

export const editorCommands: Record<EditorCommand, Command> = {
  indent: indentLines,
  outdent: outdentLines,
  toggleComment: includeFoldedLines(toggleLineComment),
  duplicateLine: includeFoldedLines(copyLineDown),
  moveLineUp: view => moveLines(view, 'up'),
  moveLineDown: view => moveLines(view, 'down'),
  moveCaretLeft: cursorCharLeft,
  moveCaretRight: cursorCharRight,
  moveCaretUp: cursorLineUp,
  moveCaretDown: cursorLineDown,
  selectAll,
};

/** Replaces the selection, and `extraLength` characters after it, as typing would. */
export function insertText(
  { state, dispatch }: CommandTarget,
  text: string,
  extraLength: number = 0,
): boolean {
  const { from, to } = state.selection.main;
  const insert = state.toText(text);
  dispatch(
    state.update({
      changes: { from, to: to + extraLength, insert },
      selection: { anchor: from + insert.length },
      userEvent: 'input.type',
      scrollIntoView: true,
    }),
  );
  return true;
}

export function insertLineBreak(target: CommandTarget): boolean {
  const { doc, selection } = target.state;
  const { from, to } = selection.main;
  const line = doc.lineAt(from);
  const column = from - line.from;
  const indentation = getNextIndentation(
    createTextLineSource(doc),
    line.number,
    column,
    getIndentUnit(target.state),
  );
  // Spaces after the caret would misalign the moved text, unless they are its indentation.
  const endLine = doc.lineAt(to);
  const spaceCount =
    column > getIndentation(line.text)
      ? getIndentation(endLine.text.slice(to - endLine.from))
      : 0;
  return insertText(target, `\n${' '.repeat(indentation)}`, spaceCount);
}

/** Indents the selected lines, or inserts spaces up to the next multiple of the indent width. */
export function insertSoftTab(target: EditorView): boolean {
  const { doc, selection } = target.state;
  if (!selection.main.empty) return indentLines(target);
  const column = selection.main.head - doc.lineAt(selection.main.head).from;
  const indentWidth = getIndentUnit(target.state);
  return insertText(target, ' '.repeat(indentWidth - (column % indentWidth)));
}

/**
 * In indentation, deletes back to the column of an enclosing key or item, which after a
 * dash need not be a multiple of the indent width. Returns false if none is within one level.
 */
export function deleteToEnclosingColumn({
  state,
  dispatch,
}: CommandTarget): boolean {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const column = head - line.from;
  if (!empty || column > getIndentation(line.text)) return false;
  const source = createTextLineSource(state.doc);
  const enclosingColumns = listAncestorLines(source, line.number - 1)
    .map(lineNumber => source.getLine(lineNumber))
    .flatMap(text => [getIndentation(text), getContentColumn(text)]);
  const targetColumn = Math.max(
    ...enclosingColumns.filter(other => other < column),
  );
  if (column - targetColumn > getIndentUnit(state)) return false;
  dispatch(
    state.update({
      changes: { from: line.from + targetColumn, to: head },
      userEvent: 'delete.backward',
      scrollIntoView: true,
    }),
  );
  return true;
}
