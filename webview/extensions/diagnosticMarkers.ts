import {
  RangeSet,
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Range,
  type Text,
} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  gutterLineClass,
  type DecorationSet,
  type GutterMarker,
} from '@codemirror/view';
import type { DiagnosticMarker } from '../../src/editor/protocol';
import { getOffset } from '../positions';
import { GutterClassMarker } from './GutterClassMarker';

/** The underline covers the word or the white space at the marker's column. */
const UNDERLINED_TEXT = /^(\s{1,80}|\S{1,80})/;

export const setMarkers = StateEffect.define<DiagnosticMarker[]>();

const markersField = StateField.define<DiagnosticMarker[]>({
  create: () => [],
  update(markers, { effects, docChanged }) {
    for (const effect of effects) {
      if (effect.is(setMarkers)) return effect.value;
    }
    return docChanged && markers.length > 0 ? [] : markers;
  },
});

function decorateMarker(
  text: Text,
  marker: DiagnosticMarker,
): Range<Decoration>[] {
  const offset = getOffset(text, marker);
  const line = text.lineAt(offset);
  const lineDecoration = Decoration.line({ class: `${marker.severity}-line` });
  const ranges = [lineDecoration.range(line.from)];
  const match = UNDERLINED_TEXT.exec(line.text.slice(offset - line.from));
  if (match) {
    const underline = Decoration.mark({ class: `${marker.severity}-text` });
    ranges.push(underline.range(offset, offset + match[0].length));
  }
  return ranges;
}

function buildDecorations(state: EditorState): DecorationSet {
  const ranges = state
    .field(markersField)
    .flatMap(marker => decorateMarker(state.doc, marker));
  return Decoration.set(ranges, true);
}

function buildGutterMarkers(state: EditorState): RangeSet<GutterMarker> {
  const ranges = state
    .field(markersField)
    .map(({ line, severity }) =>
      new GutterClassMarker(`${severity}-line`).range(
        getOffset(state.doc, { line, col: 1 }),
      ),
    );
  return RangeSet.of(ranges, true);
}

export const diagnosticMarkers: Extension = [
  markersField,
  EditorView.decorations.compute([markersField], buildDecorations),
  gutterLineClass.compute([markersField], buildGutterMarkers),
];
