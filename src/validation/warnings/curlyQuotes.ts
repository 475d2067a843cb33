import type { Finding } from '../finding';
import type { PlainScalar } from '../nodeContext';
import { quoteValue } from '../quoting';

const CURLY_QUOTED_PATTERN = /^(?:[“”„][^“”„\n]*[“”"]|[‘’‚][^‘\n]*[‘’'])$/;

export function checkCurlyQuotes({
  start,
  source,
}: PlainScalar): Finding | undefined {
  if (!CURLY_QUOTED_PATTERN.test(source)) return undefined;
  return {
    code: 'curlyQuotes',
    title: 'Curly quotes',
    message:
      'YAML does not treat curly quotes as quotes, so they become part of the text. Use straight quotes (").',
    offset: start,
    fix: {
      label: 'Use straight quotes',
      start,
      end: start + source.length,
      insertedText: quoteValue(source.slice(1, -1)),
    },
  };
}
