import { isPair, isScalar } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { getKeyName, type NodeContext, type PlainScalar } from '../nodeContext';
import { createQuotingFix } from '../quoting';

const VERSION_KEY_PATTERN =
  /version|(^|[^a-z])(ver|tags?|release|python|py|node|nodejs|go|golang|php|ruby|rvm|perl|rust|java|julia|elixir|kubernetes|k8s|minecraft)($|[^a-z])/i;
const REGION_KEY_PATTERN =
  /countr|lang|locale|region|nation|market|territor|geo|(^|[^a-z])(iso|codes?|cc)$/i;
const IDENTIFIER_KEY_PATTERN =
  /zip|postal|postcode|phone|passw|account|serial|(^|[^a-z])(id|pin|code)$/i;
/** A longer run of digits is a GUID that a tool writes and reads back itself, as Unity does. */
const MAX_IDENTIFIER_LENGTH = 24;
const MAX_COMPARED_SIBLING_COUNT = 10;

/** YAML 1.1 reads `21:45` as a number in base 60. */
function describeSexagesimal(source: string): string | undefined {
  if (!/^[1-9]\d{0,8}(:[0-5]?\d){1,5}$/.test(source)) return undefined;
  const value = source
    .split(':')
    .reduce((sum, part) => sum * 60 + Number(part), 0);
  return `is read as the number ${value} by many programs`;
}

/** Matches a hexadecimal identifier such as `0123e456`, but not `1e6`. */
function describeExponent(source: string): string | undefined {
  const isIdentifier =
    source.length <= MAX_IDENTIFIER_LENGTH &&
    /^(0\d+e\d+|\d{4,}e\d+|\d{2,}e\d{3,}|\de\d{4,})$/i.test(source);
  return isIdentifier
    ? 'is read as a number with an exponent, not as text'
    : undefined;
}

function describeVersion(
  source: string,
  context: NodeContext,
): string | undefined {
  const losesZero =
    /^\d{1,9}\.[1-9]\d{0,5}0$/.test(source) &&
    VERSION_KEY_PATTERN.test(getKeyName(context));
  return losesZero ? `is read as the number ${Number(source)}` : undefined;
}

function describeLeadingZero(
  source: string,
  context: NodeContext,
): string | undefined {
  const losesZero =
    /^0+[1-9]\d{2,}$/.test(source) &&
    IDENTIFIER_KEY_PATTERN.test(getKeyName(context));
  return losesZero
    ? 'is read as a number, which loses its leading zero'
    : undefined;
}

/** True if the other items or keys of the parent are two-letter codes. */
function hasCodeSiblings({ parent }: NodeContext): boolean {
  const sources = (parent?.items ?? [])
    .slice(0, MAX_COMPARED_SIBLING_COUNT)
    .map(item => (isPair(item) ? item.key : item))
    .map(node => (isScalar(node) ? String(node.source) : ''))
    .filter(source => !/^(no|on)$/i.test(source));
  return (
    sources.length > 0 &&
    sources.every(source => /^[a-z]{2}([-_][a-z]{2})?$/i.test(source))
  );
}

function describeCountryCode(
  source: string,
  context: NodeContext,
): string | undefined {
  if (source !== 'NO' && source !== 'no') return undefined;
  const keyName = getKeyName(context);
  const isMapValue = !context.isKey && isPair(context.parent?.items[0]);
  // `detect_language: no` is a switch, and `language: no` is Norwegian.
  const hasRegionKey =
    source === 'NO'
      ? REGION_KEY_PATTERN.test(keyName)
      : /^(default.?)?(country|countries|lang|languages?|locales?)$/i.test(
          keyName,
        );
  const isCode = hasRegionKey || (!isMapValue && hasCodeSiblings(context));
  return isCode
    ? 'is read as false by many programs, not as the code for Norway'
    : undefined;
}

/** Finds a plain value that parsers turn into a different number or a boolean. */
export function checkChangedValue(
  { start, source }: PlainScalar,
  context: NodeContext,
): Finding | undefined {
  if (!/^[\dNn]/.test(source)) return undefined;
  const description =
    describeSexagesimal(source) ??
    describeExponent(source) ??
    describeVersion(source, context) ??
    describeLeadingZero(source, context) ??
    describeCountryCode(source, context);
  if (description === undefined) return undefined;
  return {
    code: 'changedValue',
    title: 'Value may be misread',
    message: `${formatSnippet(source)} ${description}. Put quotes around it to keep it as written.`,
    offset: start,
    fix: createQuotingFix(start, source),
  };
}
