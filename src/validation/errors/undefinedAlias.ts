import type { Alias } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { createQuotingFix, NEEDS_QUOTES } from '../quoting';

/** Describes an alias that no earlier anchor of its document defines. */
export function describeUndefinedAlias({
  source: name,
  range,
}: Alias.Parsed): Finding {
  const source = `*${name}`;
  const isWildcard = /^[./*:@-]|\*/.test(name);
  if (isWildcard) {
    return {
      ...NEEDS_QUOTES,
      message: `${formatSnippet(source)} starts with “*”, so it is read as a reference to an anchor. Put quotes around it.`,
      offset: range[0],
      // The colon of `*.lan: value` is lexed as part of the alias.
      fix: createQuotingFix(range[0], source.replace(/:$/, '')),
    };
  }
  return {
    code: 'undefinedAlias',
    title: 'Unknown anchor',
    message: `${formatSnippet(source)} needs an anchor ${formatSnippet(`&${name}`)} earlier in the same document. Check the spelling, or add quotes if it is text.`,
    offset: range[0],
  };
}
