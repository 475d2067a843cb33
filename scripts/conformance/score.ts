export interface Score {
  name: string;
  totalCount: number;
  /** One description for each case that did not pass. */
  failures: string[];
  /** The lowest acceptable share of passed cases, from 0 to 1. */
  targetRatio: number;
}

function getPassRatio({ totalCount, failures }: Score): number {
  return totalCount === 0 ? 0 : 1 - failures.length / totalCount;
}

export function meetsTarget(score: Score): boolean {
  return getPassRatio(score) >= score.targetRatio;
}

export function formatScore(score: Score): string {
  const { name, totalCount, failures, targetRatio } = score;
  return [
    meetsTarget(score) ? 'pass' : 'FAIL',
    name.padEnd(36),
    `${totalCount - failures.length}/${totalCount}`.padStart(11),
    `${(100 * getPassRatio(score)).toFixed(1)}%`.padStart(6),
    `target ${100 * targetRatio}%`,
  ].join('  ');
}
