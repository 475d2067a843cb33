import { formatSnippet, type Finding } from '../finding';
import { getLineEnd } from '../lines';
import { createFinding } from '../repairs/repair';
import { proposeQuoting } from '../repairs/unquotedValue';
import type { ErrorSite } from './errorSite';
import type { TrialRunner } from './trials';

export const TEMPLATE_CODE = 'template';

const TAG_PATTERN = /\$?\{\{.{0,500}?\}\}|\{%.{0,500}?%\}/g;
const STATEMENT_LINE_PATTERN = /^\s*\{[{%#]/;

/** Go templates, which Helm uses, are rendered before the YAML is read, so quotes are no repair. */
export function isGoTemplate(source: string): boolean {
  return /\{\{(-|\s*([.$]|\/\*|(if|else|end|range|with|define|include|template|toYaml|tpl|printf|default|required|quote) ))/.test(
    source,
  );
}

/** Replaces template syntax with what it might render to. */
function renderLine(source: string): string {
  if (STATEMENT_LINE_PATTERN.test(source)) return '';
  const isQuotedJinja = /^[^{"']*["']/.test(source) && !isGoTemplate(source);
  if (isQuotedJinja) return source;
  // `${{ … }}` is a workflow expression, which is evaluated after the YAML is read.
  return source.replace(TAG_PATTERN, tag =>
    tag.startsWith('$') ? tag : 'value',
  );
}

/** Returns an error if the text parses further once its template syntax is rendered. */
export function diagnoseTemplate(
  site: ErrorSite,
  runTrial: TrialRunner,
): Finding | undefined {
  const { text, error, errorLine, scalar } = site;
  const isJinjaInTextBlock =
    scalar?.type === 'block-scalar' &&
    errorLine.indent > 0 &&
    !isGoTemplate(errorLine.source);
  const lines = site.suspectLines.filter(
    ({ start, source }) =>
      start <= Math.max(error.end, errorLine.start) &&
      renderLine(source) !== source,
  );
  if (isJinjaInTextBlock || lines.length === 0) return undefined;

  const { start } = lines[0];
  const { end } = lines[lines.length - 1];
  const line =
    lines.find(({ source }) => STATEMENT_LINE_PATTERN.test(source)) ??
    lines[lines.length - 1];
  const insertedText = text
    .slice(start, end)
    .split('\n')
    .map(source => renderLine(source).padEnd(source.length))
    .join('\n');
  const isGoStatement =
    /^\s*\{\{(-|\s*\/\*)/.test(line.source) && scalar?.type !== 'block-scalar';
  if (
    !isGoStatement &&
    runTrial({ start, end, insertedText }) < Math.max(end, errorLine.end)
  )
    return undefined;

  const offset = line.start + line.source.search(/\{[{%#]/);
  const isJinjaValue =
    !isGoTemplate(line.source) && !STATEMENT_LINE_PATTERN.test(line.source);
  const quoting = isJinjaValue
    ? proposeQuoting(site).find(({ edit }) => runTrial(edit) > edit.end)
    : undefined;
  const advice = isJinjaValue
    ? 'Put quotes around the value, or save anyway if the whole file is a template.'
    : 'The rest of the file cannot be checked, but you can still save it.';
  return {
    ...(quoting && createFinding(quoting)),
    code: TEMPLATE_CODE,
    title: 'Template syntax',
    message: `${formatSnippet(text.slice(offset, getLineEnd(text, offset)))} is a Helm or Jinja template, which is not YAML until it is filled in. ${advice}`,
    offset,
  };
}
