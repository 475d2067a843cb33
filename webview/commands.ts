import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentLess,
  indentMore,
  moveLineDown,
  moveLineUp,
  selectAll,
  toggleLineComment,
} from '@codemirror/commands';
import { getIndentUnit } from '@codemirror/language';
import type { StateCommand } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import type { EditorCommand } from '../src/editor/protocol';
import { getNextIndentation } from '../src/syntax/getNextIndentation';
import { getIndentation } from '../src/syntax/lineLevels';
import { createTextLineSource } from './createTextLineSource';

type CommandTarget = Parameters<StateCommand>[0];

export const editorCommands: Record<EditorCommand, Command> = {
  indent: indentMore,
  outdent: indentLess,
  toggleComment: toggleLineComment,
  duplicateLine: copyLineDown,
  moveLineUp,
  moveLineDown,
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
export function insertSoftTab(target: CommandTarget): boolean {
  const { doc, selection } = target.state;
  if (!selection.main.empty) return indentMore(target);
  const column = selection.main.head - doc.lineAt(selection.main.head).from;
  const indentWidth = getIndentUnit(target.state);
  return insertText(target, ' '.repeat(indentWidth - (column % indentWidth)));
}
