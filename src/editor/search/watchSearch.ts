import type { EditorContext } from '../editorContext';
import { refreshMatches, selectCurrentMatch } from './searchActions';

const SEARCH_DEBOUNCE_MS = 250;

/** Recomputes the matches 250 ms after the last change of the pattern or the text. */
export function watchSearch(context: EditorContext): void {
  const { search, session } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  session.subscribe((state, previous) => {
    if (state.id !== previous.id) {
      search.setState(search.getInitialState());
    } else if (search.getState().isOpen && state.text !== previous.text) {
      search.setState({ staleInput: 'text' });
    }
  });

  search.subscribe(({ staleInput }) => {
    clearTimeout(timer);
    if (!staleInput) return;
    timer = setTimeout(() => {
      refreshMatches(context);
      // While the user types in the document, the caret must stay where it is.
      if (staleInput === 'pattern') selectCurrentMatch(context);
    }, SEARCH_DEBOUNCE_MS);
  });
}
