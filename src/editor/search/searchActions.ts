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

export function isCurrentMatchSelected(context: EditorContext): boolean {
  const range = getCurrentPageRange(context);
  const { anchor, head } = context.session.getState().pageSelection;
  return (
    range?.start === Math.min(anchor, head) &&
    range.end === Math.max(anchor, head)
  );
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
  const matches =
    search.staleInput === 'selection'
      ? search.matches
      : findMatches(session.text, search);
  const nextIndex = matches.findIndex(match => match.start >= caret);
  context.search.setState({
    matches,
    currentIndex: Math.max(nextIndex, 0),
    staleInput: null,
  });
  sendSearchHighlights(context);
  // While the user works in the document, the caret must stay where it is.
  if (search.staleInput === 'pattern') selectCurrentMatch(context);
}

export function setSearchPattern(
  { search }: EditorContext,
  changes: Partial<SearchPattern>,
): void {
  search.setState({ ...changes, staleInput: 'pattern' });
}

export function openSearch(context: EditorContext): void {
  context.search.setState(({ focusRequestCount }) => ({
    isOpen: true,
    staleInput: 'pattern',
    focusRequestCount: focusRequestCount + 1,
    shouldRestoreEditorFocus: context.page.store.getState().hasFocus,
  }));
  refreshMatches(context);
}

export function closeSearch(context: EditorContext): void {
  context.search.setState({ isOpen: false, matches: [], staleInput: null });
  sendSearchHighlights(context);
  if (context.search.getState().shouldRestoreEditorFocus)
    context.page.focusEditor();
}

/** Selects the next or previous match, wrapping at both ends. */
export function moveToMatch(
  context: EditorContext,
  direction: 'next' | 'previous',
): void {
  const isNewPattern = context.search.getState().staleInput === 'pattern';
  refreshMatches(context);
  // Unless the user has seen it selected, the current match is already the next one from the caret.
  const forwardStep = !isNewPattern && isCurrentMatchSelected(context) ? 1 : 0;
  const { matches, currentIndex } = context.search.getState();
  if (matches.length === 0) return;
  const step = direction === 'next' ? forwardStep : -1;
  context.search.setState({
    currentIndex: (currentIndex + step + matches.length) % matches.length,
  });
  sendSearchHighlights(context);
  selectCurrentMatch(context);
}
