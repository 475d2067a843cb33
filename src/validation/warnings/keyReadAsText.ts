import { isMap, isSeq } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { findIndentationStart } from '../lines';
import { getKeyName, type NodeContext, type PlainScalar } from '../nodeContext';

const PAIR_PATTERN =
  /^( *[A-Za-z_][\w.-]*)(?::(?!\/\/|[:\\])\u00a0?|： ?)(.+)$/;
/** A second colon marks an identifier such as an ARN, unless the value is quoted, a URL or a time. */
const IDENTIFIER_PATTERN = /^[^"'\d:][^:]*:(?!\/\/)/;
/** Lists with these keys mix `a:b` strings with maps on purpose. */
const SHORT_SYNTAX_KEY_PATTERN =
  /^(volumes|ports|devices|services|images?|tags|labels)$/i;
/** Keys that commonly start a list item. */
const ITEM_KEY_PATTERN = /^(name|alias|platform|uses|entity_id)$/;
const MAX_COMPARED_ITEM_COUNT = 20;

/** True where a key is likelier than an image tag, a volume mount or a host and port. */
function isKeyExpected(
  start: number,
  name: string,
  context: NodeContext,
): boolean {
  const { text, parent, isKey } = context;
  if (isSeq(parent)) {
    if (parent.flow || SHORT_SYNTAX_KEY_PATTERN.test(getKeyName(context)))
      return false;
    if (ITEM_KEY_PATTERN.test(name)) return true;
    return parent.items
      .slice(0, MAX_COMPARED_ITEM_COUNT)
      .some(item => isMap(item) && text.startsWith(`${name}:`, item.range[0]));
  }
  if (parent?.flow) return isKey;
  return !isKey && findIndentationStart(text, start) !== undefined;
}

function isImageReference(name: string, context: NodeContext): boolean {
  return (
    /image$/i.test(getKeyName(context)) &&
    !/^(name|tag|repository|registry|pullPolicy)$/.test(name)
  );
}

/** Finds `key:value` where it is read as one string. */
export function checkKeyReadAsText(
  { start, source }: PlainScalar,
  context: NodeContext,
): Finding | undefined {
  if (!/^[\w.-]+[:：]/.test(source)) return undefined;
  const end = start + source.length;
  const lines = source.split('\n');
  const [firstLine, name, value] = PAIR_PATTERN.exec(lines[0]) ?? [];
  if (firstLine === undefined || context.text[end] === ':') return undefined;
  if (
    (name !== 'image' && IDENTIFIER_PATTERN.test(value)) ||
    isImageReference(name, context)
  )
    return undefined;
  if (!isKeyExpected(start, name, context)) return undefined;

  const isFullWidth = source[name.length] === '：';
  const advice = isFullWidth
    ? 'Replace the full-width colon with an ordinary colon and a space.'
    : 'Add a space after the colon.';
  const hasOnlyPairs = lines.every(
    line => line === '' || PAIR_PATTERN.test(line),
  );
  if (!hasOnlyPairs && !/^[|>][+-]?$/.test(value)) return undefined;
  const editedLines = hasOnlyPairs ? lines : [firstLine];
  return {
    code: 'keyReadAsText',
    title: 'Key read as text',
    message: `${formatSnippet(firstLine)} is read as one piece of text, not as a key and its value. ${advice}`,
    offset: start + name.length,
    fix: {
      label: isFullWidth ? 'Replace the colon' : 'Add a space',
      start,
      end: start + editedLines.join('\n').length,
      insertedText: editedLines
        .map(line => line.replace(PAIR_PATTERN, '$1: $2'))
        .join('\n'),
    },
  };
}
