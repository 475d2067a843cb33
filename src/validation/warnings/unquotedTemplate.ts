import type { YAMLMap } from 'yaml';
import { formatSnippet, type Finding } from '../finding';
import { createQuotingFix } from '../quoting';
import { isGoTemplate } from '../syntax/template';

export function checkUnquotedTemplate(
  text: string,
  { flow, range }: YAMLMap.Parsed,
): Finding | undefined {
  const [start, end] = range;
  if (!flow || !text.startsWith('{{', start) || text[start - 1] === '{')
    return undefined;
  const source = text.slice(start, end);
  if (!source.endsWith('}}')) return undefined;
  const hasFix = !isGoTemplate(source) && !source.includes('\n');
  return {
    code: 'unquotedTemplate',
    title: 'Template without quotes',
    message: `${formatSnippet(source)} is read as nested keys, not as text. Put quotes around it, unless the file is a template that is filled in first.`,
    offset: start,
    ...(hasFix && { fix: createQuotingFix(start, source) }),
  };
}
