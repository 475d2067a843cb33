import { MISALIGNED_LINE, TAB_INDENTATION } from '../indentation';
import { getEntryCost } from '../layout/conventions';
import { readEditedEntries } from '../layout/layout';
import { findNextContentLine, getLine, getLineStart } from '../lines';
import type { Repair } from '../repairs/repair';
import type { ErrorSite } from './errorSite';
import { findLookaheadEnd, getErrorEnd, type TrialRunner } from './trials';

interface RepairChoice {
  repair: Repair;
  /** False if a repair with a different meaning is about as likely. */
  isClear: boolean;
}

interface RankedRepair {
  repair: Repair;
  cost: number;
  /** Equal for repairs that produce the same data. */
  meaning: string;
}

/** A repair is clear if each other one that works costs at least this much more. */
const CLEAR_COST_MARGIN = 1.2;
const MAX_TRIAL_COUNT = 40;
const MAX_RANKED_LENGTH = 1500;
const INDENTATION_CODES = [MISALIGNED_LINE.code, TAB_INDENTATION.code];

function rankRepairs(site: ErrorSite, repairs: Repair[]): RankedRepair[] {
  const { text, layout } = site;
  const start = getLineStart(
    text,
    Math.min(...repairs.map(({ edit }) => edit.start)),
  );
  const lastOffset = Math.max(
    getErrorEnd(site),
    ...repairs.map(({ edit }) => edit.end),
  );
  const end = findLookaheadEnd(
    text,
    Math.min(lastOffset, site.error.start + MAX_RANKED_LENGTH),
  );
  const uneditedEntries = layout.entries.filter(
    ({ lineStart }) => lineStart >= start && lineStart < end,
  );
  const uneditedCosts = uneditedEntries.map(entry =>
    getEntryCost(layout.conventions, entry),
  );

  function rankRepair(repair: Repair): RankedRepair {
    const { edit, finding } = repair;
    const editedLineStart = getLineStart(text, edit.start);
    const entriesBefore = uneditedEntries.filter(
      ({ lineStart }) => lineStart < editedLineStart,
    );
    const entriesAfter = readEditedEntries(text, layout, edit, end);
    const cost = uneditedCosts
      .slice(0, entriesBefore.length)
      .concat(
        entriesAfter.map(entry => getEntryCost(layout.conventions, entry)),
      )
      .reduce((sum, entryCost) => sum + entryCost, repair.cost);
    const meaning = INDENTATION_CODES.includes(finding.code)
      ? [...entriesBefore, ...entriesAfter].map(({ depth }) => depth).join()
      : JSON.stringify(edit);
    return { repair, cost, meaning };
  }

  return repairs.map(rankRepair).sort((a, b) => a.cost - b.cost);
}

/** Returns the offset before which a remaining error shows that `repair` did not work. */
function getRequiredProgress(
  site: ErrorSite,
  { edit, isHighConfidence }: Repair,
): number {
  if (isHighConfidence) return Math.max(site.error.start, edit.end) + 1;
  const line = getLine(site.text, Math.max(getErrorEnd(site) - 1, edit.end));
  const nextLine = findNextContentLine(site.text, line);
  return (nextLine ? nextLine.start + nextLine.indent : site.text.length) + 1;
}

/** Returns the likeliest of the repairs after which the parser gets furthest. */
export function chooseRepair(
  site: ErrorSite,
  repairs: Repair[],
  runTrial: TrialRunner,
): RepairChoice | undefined {
  if (repairs.length === 0) return undefined;
  let best: (RankedRepair & { progress: number }) | undefined;
  let isClear = true;

  for (const candidate of rankRepairs(site, repairs).slice(
    0,
    MAX_TRIAL_COUNT,
  )) {
    const isAlternativeRepair =
      best !== undefined &&
      candidate.cost < best.cost + CLEAR_COST_MARGIN &&
      candidate.meaning !== best.meaning;
    if (best?.progress === Infinity && !isAlternativeRepair) continue;
    const progress = runTrial(candidate.repair.edit);
    if (progress < getRequiredProgress(site, candidate.repair)) continue;
    if (!best || progress > best.progress) {
      best = { ...candidate, progress };
      isClear = true;
    } else if (isAlternativeRepair && progress === best.progress) {
      isClear = false;
    }
  }
  return (
    best && {
      repair: best.repair,
      isClear: isClear && best.repair.label !== undefined,
    }
  );
}
