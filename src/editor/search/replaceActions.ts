import { showNotice, showSnackbar } from '../../dialogs/dialogStore';
import { MAX_FILE_SIZE } from '../../files/limits';
import { formatCount } from '../../text/formatCount';
import type { EditorContext } from '../editorContext';
import type { TextRange } from '../protocol';
import { replaceRange } from '../session/editActions';
import { EDIT_TOO_LARGE_NOTICE } from '../sizeLimitNotices';
import { combineChanges } from '../text/combineChanges';
import { convertLineEndings } from '../text/lineEndings';
import {
  isCurrentMatchSelected,
  refreshMatches,
  selectCurrentMatch,
} from './searchActions';

/**
 * Replaces `matches` as one edit, and leaves the caret after `matches[caretIndex]`.
 * Returns false, after telling the user why, if nothing was replaced.
 */
function replaceMatches(
  context: EditorContext,
  matches: TextRange[],
  caretIndex: number,
): boolean {
  if (matches.length === 0) {
    showSnackbar(context.dialogs, 'No matches');
    return false;
  }
  const { text, pageLength, lineEnding } = context.session.getState();
  const { query, replacement } = context.search.getState();
  const insertedText = convertLineEndings(replacement, lineEnding);
  const growthPerMatch = insertedText.length - query.length;
  if (
    growthPerMatch > 0 &&
    pageLength + growthPerMatch * matches.length > MAX_FILE_SIZE
  ) {
    void showNotice(context.dialogs, EDIT_TOO_LARGE_NOTICE);
    return false;
  }

  const changes = matches.map(({ start, end }) => ({
    start,
    end,
    insertedText,
  }));
  const caretBefore = matches[caretIndex].end;
  const caretAfter = caretBefore + growthPerMatch * (caretIndex + 1);
  replaceRange(context, combineChanges(text, changes), {
    caretBefore,
    caretAfter,
  });
  // Also stale when the text is unchanged, so that Replace still advances.
  context.search.setState({ staleInput: 'text' });
  return true;
}

export function replaceCurrentMatch(context: EditorContext): void {
  refreshMatches(context);
  const { matches, currentIndex } = context.search.getState();
  // A match that is not selected may be off screen, so the first press only shows it.
  if (matches.length === 0 || isCurrentMatchSelected(context)) {
    replaceMatches(context, matches.slice(currentIndex, currentIndex + 1), 0);
    refreshMatches(context);
  }
  selectCurrentMatch(context);
}

export function replaceAllMatches(context: EditorContext): void {
  refreshMatches(context);
  const { matches, currentIndex } = context.search.getState();
  if (replaceMatches(context, matches, currentIndex)) {
    showSnackbar(
      context.dialogs,
      `Replaced ${formatCount(matches.length, 'match', 'matches')}`,
    );
  }
}
