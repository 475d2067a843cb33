import type { CST } from 'yaml';
import { formatSnippet, type Finding } from '../finding';

/** Finds a repeated `%YAML` and a directive without a document, which the parser accepts. */
export function findDirectiveErrors(tokens: CST.Token[]): Finding[] {
  const findings: Finding[] = [];
  let pendingDirective: CST.Directive | undefined;
  let versionOffset: number | undefined;

  for (const token of tokens) {
    if (token.type === 'document') {
      pendingDirective = undefined;
      versionOffset = undefined;
    }
    if (token.type !== 'directive') continue;
    pendingDirective = token;
    if (!/^%YAML\s/.test(token.source)) continue;
    if (versionOffset === undefined) {
      versionOffset = token.offset;
      continue;
    }
    findings.push({
      code: 'repeatedDirective',
      title: 'Repeated %YAML line',
      message: {
        before: 'The YAML version is already set on line ',
        offset: versionOffset,
        after: '. Remove one of the two lines.',
      },
      offset: token.offset,
    });
  }

  if (pendingDirective) {
    findings.push({
      code: 'missingDocumentStart',
      title: 'Missing “---” line',
      message: `${formatSnippet(pendingDirective.source)} must be followed by a document. Add a “---” line after it, or remove it.`,
      offset: pendingDirective.offset,
    });
  }
  return findings;
}
