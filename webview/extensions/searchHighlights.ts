import {
  StateEffect,
  StateField,
  type Extension,
  type Range,
} from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
} from '@codemirror/view';
import type { SearchPattern, TextRange } from '../../src/editor/protocol';
import { findMatches } from '../../src/editor/search/findMatches';
import { decorateViewport } from './viewportDecorations';

export interface Search {
  pattern: SearchPattern | null;
  currentMatch: TextRange | null;
}

export const setSearch = StateEffect.define<Search>();

const matchMark = Decoration.mark({ class: 'search-match' });
const currentMatchMark = Decoration.mark({ class: 'current-match' });

const searchField = StateField.define<Search>({
  create: () => ({ pattern: null, currentMatch: null }),
  update(search, { effects, docChanged }) {
    for (const effect of effects) {
      if (effect.is(setSearch)) return effect.value;
    }
    return docChanged ? { ...search, currentMatch: null } : search;
  },
});

function buildDecorations({ state, visibleRanges }: EditorView): DecorationSet {
  const { pattern, currentMatch } = state.field(searchField);
  if (!pattern) return Decoration.none;
  // Covers a match that crosses the edge of a range, and the character beside it.
  const margin = pattern.query.length + 2;
  const marks: Range<Decoration>[] = [];
  for (const { from, to } of visibleRanges) {
    const offset = Math.max(0, from - margin);
    const text = state.sliceDoc(offset, to + margin);
    for (const match of findMatches(text, pattern)) {
      const start = offset + match.start;
      const end = offset + match.end;
      const mark = start === currentMatch?.start ? currentMatchMark : matchMark;
      if (end > from && start < to) marks.push(mark.range(start, end));
    }
  }
  return Decoration.set(marks, true);
}

export const searchHighlights: Extension = [
  searchField,
  decorateViewport(buildDecorations, state => state.field(searchField)),
];
