import type { Finding } from '../finding';
import { splitLine } from '../layout/entries';
import { findContentEnd, findLastLine, getLine } from '../lines';
import type { ErrorSite } from '../syntax/errorSite';
import { createInsertion, type TextEdit } from '../textEdit';
import type { Repair } from './repair';

function getClosingBracket(openingBracket: string): string {
  return openingBracket === '[' ? ']' : '}';
}

export function describeUnclosedBracket(text: string, offset: number): Finding {
  const bracket = text[offset];
  return {
    code: 'unclosedBracket',
    title: 'Unclosed bracket',
    message: `The “${bracket}” that opens here is never closed. Add “${getClosingBracket(bracket)}” after its last item.`,
    offset,
  };
}

export function proposeClosingBrackets({
  text,
  error,
  bracketOffsets,
}: ErrorSite): Repair[] {
  if (bracketOffsets.length === 0) return [];
  const offset = bracketOffsets[bracketOffsets.length - 1];
  const bracket = getClosingBracket(text[offset]);
  const createRepair = (edit: TextEdit, cost: number): Repair => ({
    finding: describeUnclosedBracket(text, offset),
    edit,
    label: 'Close the bracket',
    cost,
    isHighConfidence: !',[{'.includes(text[edit.start - 1]),
  });

  const firstLine = getLine(text, offset);
  const { contentColumn, key } = splitLine(firstLine.source);
  const parentColumn = key === undefined ? firstLine.indent : contentColumn;
  const lastLine = findLastLine(
    text,
    firstLine,
    line => line.indent > parentColumn && line.start <= error.start,
  );
  const end = findContentEnd(lastLine);
  const padding = text[offset + 1] === ' ' ? ' ' : '';
  const allBrackets = bracketOffsets
    .map(start => getClosingBracket(text[start]))
    .reverse()
    .join('');

  const repairs = [createRepair(createInsertion(end, padding + bracket), 0)];
  if (text[end - 1] === ',')
    repairs.push(createRepair(createInsertion(end - 1, bracket), 2));
  if (bracketOffsets.length > 1)
    repairs.push(createRepair(createInsertion(end, allBrackets), 2));
  if (/[\]}]/.test(text.charAt(error.start))) {
    const insertion = createInsertion(error.start, bracket);
    repairs.push(
      createRepair(insertion, 4),
      createRepair({ ...insertion, end: error.start + 1 }, 4),
    );
  }
  return repairs;
}
