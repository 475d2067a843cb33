import { ITEM_KEY, type Entry } from './entries';

/** For each layout feature, the indexes of the lines that have it. */
export type Conventions = Map<string, Set<number>>;

// Costs approximate negative log probabilities: a lower sum is a likelier layout.
const ENTRY_COST = -4;
const KNOWN_PARENT_COST = -2;
const KNOWN_ORDER_COST = -2;
const KNOWN_COLUMN_COST = -1;
const DUPLICATE_KEY_COST = 8;
const EMPTY_VALUE_COST = 3;
const INDENTED_ROOT_COST = 4;
const VALUE_AFTER_BLOCK_COST = 1.5;
const BLOCK_AFTER_VALUE_COST = 0.7;

/** Pseudo-counts of indentation steps, which decide in a file too short to show its own. */
const KEY_STEP_PRIORS: Record<number, number> = { 2: 1, 4: 0.5 };
const ITEM_STEP_PRIORS: Record<number, number> = { 0: 0.6, 2: 0.7, 4: 0.2 };
const OTHER_STEP_PRIOR = 0.03;
const TOTAL_STEP_PRIOR = 1.6;
const MAX_COMPARED_SIBLING_COUNT = 50;

/** List items are named after the key that holds the list. */
function getName(entry: Entry | undefined): string {
  if (!entry) return '';
  return entry.key === ITEM_KEY ? `${entry.parent?.key ?? ''}[]` : entry.key;
}

function getStep({ column, parent }: Entry): number {
  return column - (parent?.column ?? 0);
}

function getFeatures(entry: Entry) {
  const { column, parent, previousSibling } = entry;
  const name = getName(entry);
  const nesting =
    parent && !previousSibling
      ? `nesting ${parent.key === ITEM_KEY} ${entry.key === ITEM_KEY}`
      : 'flat';
  const position = `position ${column} ${previousSibling !== undefined}`;
  return {
    key: `key ${entry.key}`,
    parent: `parent ${getName(parent)} ${name}`,
    order: `order ${getName(previousSibling)} ${name}`,
    column: `column ${column} ${name}`,
    nesting,
    step: `${nesting} ${getStep(entry)}`,
    position,
    spacing: `${position} ${entry.followsBlankLine}`,
  };
}

export function inferConventions(entries: Entry[]): Conventions {
  const conventions: Conventions = new Map();
  for (const entry of entries) {
    for (const feature of Object.values(getFeatures(entry))) {
      const lineIndexes = conventions.get(feature) ?? new Set();
      conventions.set(feature, lineIndexes.add(entry.lineIndex));
    }
  }
  return conventions;
}

export function isKnownKey(conventions: Conventions, key: string): boolean {
  return conventions.has(`key ${key}`);
}

function countOtherLines(
  conventions: Conventions,
  feature: string,
  { lineIndex }: Entry,
): number {
  const lineIndexes = conventions.get(feature);
  return lineIndexes
    ? lineIndexes.size - Number(lineIndexes.has(lineIndex))
    : 0;
}

function isDuplicateKey({ key, previousSibling }: Entry): boolean {
  if (key === ITEM_KEY) return false;
  let sibling = previousSibling;
  for (
    let count = 0;
    sibling && count < MAX_COMPARED_SIBLING_COUNT;
    count += 1
  ) {
    if (sibling.key === key) return true;
    sibling = sibling.previousSibling;
  }
  return false;
}

/** Returns how unusual the indentation of a first child is for this file. */
export function getStepCost(conventions: Conventions, entry: Entry): number {
  if (entry.previousSibling) return 0;
  if (!entry.parent) return entry.column === 0 ? 0 : INDENTED_ROOT_COST;
  const { step, nesting } = getFeatures(entry);
  const priors = entry.key === ITEM_KEY ? ITEM_STEP_PRIORS : KEY_STEP_PRIORS;
  const prior = priors[getStep(entry)] ?? OTHER_STEP_PRIOR;
  return -Math.log(
    (countOtherLines(conventions, step, entry) + prior) /
      (countOtherLines(conventions, nesting, entry) + TOTAL_STEP_PRIOR),
  );
}

/** Returns how unusual the position of `entry` is, compared with the file's other lines. */
export function getEntryCost(conventions: Conventions, entry: Entry): number {
  const { previous, previousSibling, hasInlineValue } = entry;
  const features = getFeatures(entry);
  const countLines = (feature: string): number =>
    countOtherLines(conventions, feature, entry);

  let cost = ENTRY_COST + getStepCost(conventions, entry);
  const spacingPrior = entry.followsBlankLine ? 0.2 : 0.8;
  cost -= Math.log(
    (countLines(features.spacing) + spacingPrior) /
      (countLines(features.position) + 1),
  );
  if (countLines(features.parent) > 0) cost += KNOWN_PARENT_COST;
  if (countLines(features.order) > 0) cost += KNOWN_ORDER_COST;
  if (countLines(features.column) > 0) cost += KNOWN_COLUMN_COST;
  if (isDuplicateKey(entry)) cost += DUPLICATE_KEY_COST;
  if (previous && !previous.hasInlineValue && previous !== entry.parent)
    cost += EMPTY_VALUE_COST;
  if (previousSibling && previousSibling.hasInlineValue !== hasInlineValue) {
    cost += hasInlineValue ? VALUE_AFTER_BLOCK_COST : BLOCK_AFTER_VALUE_COST;
  }
  return cost;
}
