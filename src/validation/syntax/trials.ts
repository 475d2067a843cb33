import { findNextContentLine, getLine, getLineStart } from '../lines';
import {
  applyEdit,
  getLengthChange,
  getOffsetBeforeEdit,
  recordEdit,
  type TextEdit,
} from '../textEdit';
import type { ErrorSite } from './errorSite';
import {
  findResumePoint,
  parseExcerpt,
  type Excerpt,
  type ResumePoint,
} from './excerpt';

/** The number of characters that trials may still parse. */
export interface TrialBudget {
  remainingLength: number;
}

/**
 * Returns the offset, in the unedited text, of the first error that remains
 * after an edit: Infinity if there is none nearby, -1 if the budget is spent.
 */
export type TrialRunner = (edit: TextEdit) => number;

const LOOKAHEAD_LENGTH = 500;
const LOOKAHEAD_LINE_COUNT = 3;
const MAX_LINE_CONTEXT_LENGTH = 4000;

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
    if (end - origin.offset > budget.remainingLength) return -1;
    budget.remainingLength -= end - origin.offset;

    const { firstError } = parseExcerpt(
      applyEdit(text, edit),
      origin,
      end + getLengthChange(edit),
    );
    return firstError
      ? getOffsetBeforeEdit(firstError.start, recordEdit(text, edit))
      : Infinity;
  };
}
