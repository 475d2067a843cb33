import type { EditorContext } from '../editorContext';
import { isCurrentMatchSelected, refreshMatches } from './searchActions';

const SEARCH_DEBOUNCE_MS = 250;

/** Recomputes the matches 250 ms after the last change of the pattern, the text or the selection. */
export function watchSearch(context: EditorContext): void {
  const { search, session } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  session.subscribe((state, previous) => {
    const { isOpen, staleInput } = search.getState();
    if (state.id !== previous.id) {
      search.setState(search.getInitialState());
    } else if (isOpen && state.text !== previous.text) {
      search.setState({ staleInput: 'text' });
    } else if (
      isOpen &&
      !staleInput &&
      state.pageSelection !== previous.pageSelection &&
      !isCurrentMatchSelected(context)
    ) {
      search.setState({ staleInput: 'selection' });
    }
  });

  search.subscribe(({ staleInput }) => {
    clearTimeout(timer);
    if (!staleInput) return;
    timer = setTimeout(() => refreshMatches(context), SEARCH_DEBOUNCE_MS);
  });
}
