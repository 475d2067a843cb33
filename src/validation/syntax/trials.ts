import { findNextContentLine, getLine, getLineStart } from '../lines';
import {
  applyEditToSlice,
  getLengthChange,
  getOffsetBeforeEdit,
  recordEdit,
  type TextEdit,
} from '../textEdit';
import { locateError, type ErrorSite } from './errorSite';
import {
  findResumePoint,
  MAX_LINE_OVERRUN,
  parseExcerpt,
  type Excerpt,
  type ResumePoint,
} from './excerpt';

/** The number of characters that trials may still parse. */
interface TrialBudget {
  remainingLength: number;
}

/**
 * Returns the offset, in the unedited text, of the first error that remains
 * after an edit: Infinity if there is none nearby, -1 if it is too costly to tell.
 */
export type TrialRunner = (edit: TextEdit) => number;

const LOOKAHEAD_LENGTH = 500;
const LOOKAHEAD_LINE_COUNT = 3;
const MAX_LINE_CONTEXT_LENGTH = 2000;
const MAX_TRIAL_LENGTH = 150_000;
const TOTAL_TRIAL_LENGTH = 1_000_000;

export function createTrialBudget(): TrialBudget {
  return { remainingLength: TOTAL_TRIAL_LENGTH };
}

/** Returns how far the text must be read to judge a change at `offset`. */
export function findLookaheadEnd(text: string, offset: number): number {
  const searchedText = text.slice(0, offset + MAX_LINE_CONTEXT_LENGTH);
  let line = getLine(searchedText, offset);
  for (let count = 0; count < LOOKAHEAD_LINE_COUNT; count += 1) {
    line = findNextContentLine(searchedText, line) ?? line;
  }
  return getLine(searchedText, Math.max(line.end, offset + LOOKAHEAD_LENGTH))
    .end;
}

export function getErrorEnd({ error, errorLine }: ErrorSite): number {
  return Math.max(error.end, errorLine.start + errorLine.indent + 1);
}

/** Returns where to parse from after `edit`: the tokens hold only before its line and the error's. */
export function findEditOrigin(
  { text, error }: ErrorSite,
  excerpts: Excerpt[],
  edit: TextEdit,
): ResumePoint {
  const start = Math.min(edit.start, error.start);
  const reliableEnd = Math.max(
    getLineStart(text, start),
    start - MAX_LINE_CONTEXT_LENGTH,
  );
  return findResumePoint(excerpts, reliableEnd - 1);
}

export function createTrialRunner(
  site: ErrorSite,
  excerpts: Excerpt[],
  budget: TrialBudget,
): TrialRunner {
  const { text } = site;
  return edit => {
    const origin = findEditOrigin(site, excerpts, edit);
    const end = findLookaheadEnd(text, Math.max(edit.end, getErrorEnd(site)));
    const length = end - origin.offset;
    if (length > Math.min(MAX_TRIAL_LENGTH, budget.remainingLength)) return -1;
    budget.remainingLength -= length;

    // Editing a slice spares a copy of the whole text for each trial.
    const source = applyEditToSlice(
      text,
      edit,
      origin.offset,
      end + 2 * MAX_LINE_OVERRUN,
    );
    const excerpt = parseExcerpt(
      source,
      { ...origin, offset: 0 },
      length + getLengthChange(edit),
    );
    if (!excerpt.firstError) return Infinity;
    const { error } = locateError(source, excerpt, excerpt.firstError);
    return getOffsetBeforeEdit(
      origin.offset + error.start,
      recordEdit(text, edit),
    );
  };
}
