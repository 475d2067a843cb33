import { mapOffsets, type Finding } from '../finding';
import { MAX_DIAGNOSTIC_COUNT } from '../limits';
import { getLineStart } from '../lines';
import { proposeRepairs } from '../repairs/proposeRepairs';
import { proposeRemovals } from '../repairs/removal';
import { createFinding } from '../repairs/repair';
import {
  applyEdit,
  getOffsetBeforeEdit,
  recordEdit,
  type RecordedEdit,
  type TextEdit,
} from '../textEdit';
import { chooseRepair } from './chooseRepair';
import { createErrorSite, type ErrorSite } from './errorSite';
import {
  findResumePoint,
  parseExcerpt,
  type Excerpt,
  type ResumePoint,
} from './excerpt';
import { describeParserError } from './parserMessages';
import { diagnoseTemplate } from './template';
import {
  createTrialBudget,
  createTrialRunner,
  findEditOrigin,
  type TrialRunner,
} from './trials';

interface SyntaxDiagnosis {
  errors: Finding[];
  repairedText: string;
  /** The edits that produce `repairedText`, in the order in which they apply. */
  edits: RecordedEdit[];
  /** The offset in the original text up to which every repair is clear. */
  reliableEnd: number;
}

const FIRST_EXCERPT_LENGTH = 4000;
const MAX_EXCERPT_LENGTH = 64_000;

function diagnoseError(
  site: ErrorSite,
  runTrial: TrialRunner,
): { finding: Finding; edit?: TextEdit } {
  const template = diagnoseTemplate(site, runTrial);
  if (template) return { finding: template };
  const choice =
    chooseRepair(site, proposeRepairs(site), runTrial) ??
    chooseRepair(site, proposeRemovals(site), runTrial);
  if (!choice) return { finding: describeParserError(site) };
  const { finding, ambiguousMessage = finding.message, edit } = choice.repair;
  return {
    finding: choice.isClear
      ? createFinding(choice.repair)
      : { ...finding, message: ambiguousMessage },
    edit,
  };
}

/** Frees the tokens of text that is too far back to hold the cause of a later error. */
function discardOldExcerpts(excerpts: Excerpt[]): void {
  const neededOffset = excerpts[0].origin.offset - MAX_EXCERPT_LENGTH;
  const lastNeededIndex = excerpts.findIndex(
    ({ origin }) => origin.offset <= neededOffset,
  );
  if (lastNeededIndex !== -1) excerpts.splice(lastNeededIndex + 1);
}

/** Parses from `start` to the next error or the end of `text`, and prepends each part to `excerpts`. */
function parseToNextError(
  text: string,
  start: ResumePoint,
  excerpts: Excerpt[],
): void {
  let origin = start;
  let length = FIRST_EXCERPT_LENGTH;
  for (;;) {
    const end = origin.offset + length;
    excerpts.unshift(parseExcerpt(text, origin, end));
    discardOldExcerpts(excerpts);
    if (excerpts[0].firstError || end >= text.length) return;
    const { ignoredErrorStart = end } = excerpts[0];
    const nextOrigin = findResumePoint(
      excerpts,
      Math.min(end, ignoredErrorStart) - 1,
    );
    const hasAdvanced = nextOrigin.offset > origin.offset + length / 2;
    length = hasAdvanced
      ? Math.min(2 * length, MAX_EXCERPT_LENGTH)
      : 2 * length;
    origin = nextOrigin;
  }
}

/** Maps a finding in the edited text to the original text. A fix that overlaps an edit is dropped. */
export function mapToOriginal(
  finding: Finding,
  edits: RecordedEdit[],
): Finding {
  return edits.reduceRight((current, edit) => {
    const { fix, ...withoutFix } = current;
    const overlaps =
      fix &&
      fix.start < edit.start + edit.insertedText.length &&
      fix.end > edit.start;
    return mapOffsets(overlaps ? withoutFix : current, offset =>
      getOffsetBeforeEdit(offset, edit),
    );
  }, finding);
}

/**
 * Finds the independent syntax errors of `text`. Each error is repaired in a
 * copy before the parser continues, so that it causes no further errors.
 */
export function diagnoseSyntax(
  text: string,
  fullParse: Excerpt,
): SyntaxDiagnosis {
  const diagnosis: SyntaxDiagnosis = {
    errors: [],
    repairedText: text,
    edits: [],
    reliableEnd: Infinity,
  };
  const { errors, edits } = diagnosis;
  const excerpts = [fullParse];
  const budget = createTrialBudget();

  while (excerpts[0].firstError) {
    const site = createErrorSite(
      diagnosis.repairedText,
      excerpts[0],
      excerpts[0].firstError,
    );
    const { finding, edit } = diagnoseError(
      site,
      createTrialRunner(site, excerpts, budget),
    );
    const error = mapToOriginal(finding, edits);
    errors.push(error);

    const isLast = !edit || errors.length === MAX_DIAGNOSTIC_COUNT;
    if (isLast || !finding.fix) {
      const { offset } = mapToOriginal(
        { ...finding, offset: site.error.start },
        edits,
      );
      diagnosis.reliableEnd = Math.min(
        diagnosis.reliableEnd,
        getLineStart(text, Math.min(offset, error.offset)),
      );
    }
    if (isLast) break;
    edits.push(recordEdit(site.text, edit));
    diagnosis.repairedText = applyEdit(site.text, edit);
    parseToNextError(
      diagnosis.repairedText,
      findEditOrigin(site, excerpts, edit),
      excerpts,
    );
  }
  return diagnosis;
}
