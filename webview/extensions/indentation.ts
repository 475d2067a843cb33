import { getIndentUnit, indentUnit } from '@codemirror/language';
import {
  StateField,
  type EditorState,
  type Extension,
  type Line,
} from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { detectIndentWidth } from '../../src/syntax/detectIndentWidth';
import { findContentLine, getIndentation } from '../../src/syntax/lineLevels';
import type { LineSource } from '../../src/syntax/types';
import { createTextLineSource } from '../createTextLineSource';
import { decorateViewport, listViewportLines } from './viewportDecorations';

function detectIndentUnit({ doc }: Pick<EditorState, 'doc'>): string {
  return ' '.repeat(detectIndentWidth(createTextLineSource(doc)));
}

// Detected again only when an edit more than doubles the text, such as a paste into a
// new file. Otherwise the width could change between two presses of Indent.
const indentUnitField = StateField.define<string>({
  create: detectIndentUnit,
  update: (unit, { changes, newDoc }) =>
    changes.newLength > 2 * changes.length
      ? detectIndentUnit({ doc: newDoc })
      : unit,
  provide: field => indentUnit.from(field),
});

/** An empty line continues the guides of the next content line. */
function getGuideColumns(source: LineSource, line: Line): number {
  if (line.length > 0) return getIndentation(line.text);
  const nextLine = findContentLine(source, line.number, 1);
  return nextLine > source.lineCount
    ? 0
    : getIndentation(source.getLine(nextLine));
}

// The style sheet draws the guides and the hanging indent from these variables.
function buildDecorations(view: EditorView): DecorationSet {
  const source = createTextLineSource(view.state.doc);
  return Decoration.set(
    listViewportLines(view).map(line =>
      Decoration.line({
        attributes: {
          style: `--indentation: ${getGuideColumns(source, line)}ch`,
        },
      }).range(line.from),
    ),
  );
}

export const indentation: Extension = [
  indentUnitField,
  EditorView.editorAttributes.compute([indentUnit], state => ({
    style: `--indentWidth: ${getIndentUnit(state)}ch`,
  })),
  decorateViewport(buildDecorations),
];
