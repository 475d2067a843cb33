import type { Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { getIndentation } from '../../src/syntax/lineLevels';
import { decorateViewport, listViewportLines } from './viewportDecorations';

/** Wider indentation must be able to wrap, or it would overflow a narrow phone. */
const MAX_NO_WRAP_WIDTH_PX = 160;
const CHARACTER_WIDTH_EM = 0.6;

const noWrapMark = Decoration.mark({ class: 'no-wrap' });

// A wrap between the indentation and a long first word would look like a blank line.
function markIndentation(
  view: EditorView,
  maxIndentation: number,
): DecorationSet {
  return Decoration.set(
    listViewportLines(view).flatMap(({ from, text }) => {
      const indentation = getIndentation(text);
      return indentation > 0 && indentation <= maxIndentation
        ? noWrapMark.range(from, from + indentation)
        : [];
    }),
  );
}

export function createLineWrapping(fontSize: number): Extension {
  const maxIndentation = MAX_NO_WRAP_WIDTH_PX / (CHARACTER_WIDTH_EM * fontSize);
  return [
    EditorView.lineWrapping,
    decorateViewport(view => markIndentation(view, maxIndentation)),
  ];
}
