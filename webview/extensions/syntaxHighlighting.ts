import { RangeSetBuilder, type Line } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
} from '@codemirror/view';
import { highlightLines } from '../../src/syntax/highlightLines';
import type { ColorName } from '../../src/theme/colors';
import { createTextLineSource } from '../createTextLineSource';
import { decorateViewport, listViewportLines } from './viewportDecorations';

/** Lexing across a fold of up to this many lines is cheaper than restarting after it. */
const MAX_LEXED_FOLD_LENGTH = 40;

const colorMarks = new Map<ColorName, Decoration>();

function getColorMark(color: ColorName): Decoration {
  const mark =
    colorMarks.get(color) ?? Decoration.mark({ class: `color-${color}` });
  colorMarks.set(color, mark);
  return mark;
}

function groupNearbyLines(lines: Line[]): Line[][] {
  const groups: Line[][] = [];
  let previousNumber = -Infinity;
  for (const line of lines) {
    if (line.number - previousNumber > MAX_LEXED_FOLD_LENGTH) groups.push([]);
    groups[groups.length - 1].push(line);
    previousNumber = line.number;
  }
  return groups;
}

function buildDecorations(view: EditorView): DecorationSet {
  const source = createTextLineSource(view.state.doc);
  const builder = new RangeSetBuilder<Decoration>();
  for (const lines of groupNearbyLines(listViewportLines(view))) {
    const firstLine = lines[0].number;
    const lastLine = lines[lines.length - 1].number;
    const spans = highlightLines(source, firstLine, lastLine);
    for (const { number, from } of lines) {
      for (const { start, end, color } of spans[number - firstLine]) {
        builder.add(from + start, from + end, getColorMark(color));
      }
    }
  }
  return builder.finish();
}

export const syntaxHighlighting = decorateViewport(buildDecorations);
