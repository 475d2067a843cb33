import type { Scalar } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { createQuotingFix } from '../quoting';

/** A Minecraft colour or format code, followed by something that no anchor name would have. */
const COLOR_CODE_PATTERN =
  /^&(?:\d|#[\da-fA-F]{6}|[a-fk-or](?:$| ?[A-Z]|[^\w -]|[^&]*&[\da-fk-or]))/;

/** Checks a scalar whose anchor no alias uses. */
export function checkColorCodeAnchor(
  text: string,
  { anchor, range, type, tag }: Scalar.Parsed,
): Finding | undefined {
  if (type !== 'PLAIN' || tag) return undefined;
  const start = text.lastIndexOf(`&${anchor}`, range[0] - 1);
  const source = text.slice(start, range[1]).trimEnd();
  if (source.includes('\n') || !COLOR_CODE_PATTERN.test(source))
    return undefined;
  return {
    code: 'colorCodeAnchor',
    title: 'Colour code is dropped',
    message: `${formatSnippet(`&${anchor}`)} is read as an anchor, not as a colour code, so it is left out of the text. Put quotes around the value.`,
    offset: start,
    fix: createQuotingFix(start, source),
  };
}
