import type { EditorContext } from '../editorContext';
import type { SearchPattern, TextRange } from '../protocol';
import { toPageRange, toTextOffset } from '../text/mappedText';
import { findMatches } from './findMatches';

function getCurrentPageRange({
  search,
  session,
}: EditorContext): TextRange | null {
  const { matches, currentIndex, staleInput } = search.getState();
  const match = staleInput ? undefined : matches.at(currentIndex);
  return match ? toPageRange(session.getState(), match) : null;
}

export function sendSearchHighlights(context: EditorContext): void {
  const { isOpen, query, matchCase, wholeWord } = context.search.getState();
  context.page.sendMessage({
    type: 'setSearch',
    pattern: isOpen && query !== '' ? { query, matchCase, wholeWord } : null,
    currentMatch: getCurrentPageRange(context),
  });
}

export function selectCurrentMatch(context: EditorContext): void {
  const { page, session } = context;
  const range = getCurrentPageRange(context);
  if (!range) return;
  session.setState({ pageSelection: { anchor: range.start, head: range.end } });
  page.sendMessage({ type: 'selectRange', version: page.getVersion(), range });
}

/** Recomputes stale matches. The first at or after the caret becomes the current one. */
export function refreshMatches(context: EditorContext): void {
  const search = context.search.getState();
  if (!search.staleInput) return;
  const session = context.session.getState();
  const { anchor, head } = session.pageSelection;
  const caret = toTextOffset(session, Math.min(anchor, head));
  const matches = findMatches(session.text, search);
  const nextIndex = matches.findIndex(match => match.start >= caret);
  context.search.setState({
    matches,
    currentIndex: Math.max(nextIndex, 0),
    staleInput: null,
  });
  sendSearchHighlights(context);
}

export function setSearchPattern(
  { search }: EditorContext,
  changes: Partial<SearchPattern>,
): void {
  search.setState({ ...changes, staleInput: 'pattern' });
}

export function openSearch(context: EditorContext): void {
  context.search.setState({ isOpen: true, staleInput: 'text' });
  refreshMatches(context);
}

export function closeSearch(context: EditorContext): void {
  context.search.setState({ isOpen: false, matches: [], staleInput: null });
  sendSearchHighlights(context);
}

/** Selects the next or previous match, wrapping at both ends. */
export function moveToMatch(
  context: EditorContext,
  direction: 'next' | 'previous',
): void {
  // After a refresh, the current match is already the next one from the caret.
  const forwardStep = context.search.getState().staleInput ? 0 : 1;
  refreshMatches(context);
  const { matches, currentIndex } = context.search.getState();
  if (matches.length === 0) return;
  const step = direction === 'next' ? forwardStep : -1;
  context.search.setState({
    currentIndex: (currentIndex + step + matches.length) % matches.length,
  });
  sendSearchHighlights(context);
  selectCurrentMatch(context);
}
