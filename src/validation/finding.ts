import type { QuickFix } from './types';

/** A message that names the line of `offset`, which changes when an earlier document does. */
interface LineReferenceMessage {
  before: string;
  offset: number;
  after: string;
}

/** A diagnostic whose position is still an offset into the checked text. */
export interface Finding {
  code: string;
  title: string;
  message: string | LineReferenceMessage;
  offset: number;
  fix?: QuickFix;
}

export interface Findings {
  errors: Finding[];
  warnings: Finding[];
}

const MAX_SNIPPET_LENGTH = 40;

/** Formats file text for a message: on one line, shortened and in quotation marks. */
export function formatSnippet(source: string): string {
  const characters = Array.from(
    source.slice(0, MAX_SNIPPET_LENGTH * 4).replace(/\s+/g, ' '),
  );
  const ellipsis = characters.length > MAX_SNIPPET_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_SNIPPET_LENGTH).join('')}${ellipsis}”`;
}

export function mapOffsets(
  finding: Finding,
  mapOffset: (offset: number) => number,
): Finding {
  const { message, offset, fix } = finding;
  return {
    ...finding,
    offset: mapOffset(offset),
    message:
      typeof message === 'string'
        ? message
        : { ...message, offset: mapOffset(message.offset) },
    ...(fix && {
      fix: { ...fix, start: mapOffset(fix.start), end: mapOffset(fix.end) },
    }),
  };
}
