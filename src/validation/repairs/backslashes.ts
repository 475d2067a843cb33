import type { ErrorSite } from '../syntax/errorSite';
import { describeParserError } from '../syntax/parserMessages';
import type { Repair } from './repair';

/** Proposes to keep every backslash of a Windows path or a regular expression in double quotes. */
export function proposeBackslashEscapes(site: ErrorSite): Repair[] {
  const { error, scalar } = site;
  if (error.code !== 'BAD_DQ_ESCAPE' || !scalar) return [];
  const { start, source } = scalar;
  const hasIntendedEscape =
    /\\[nt\n]/.test(source) && !/^"[A-Za-z]:\\/.test(source);
  return [
    {
      finding: describeParserError(site),
      edit: {
        start,
        end: start + source.length,
        insertedText: source.replace(/\\["\\]?/g, match =>
          match === '\\' ? '\\\\' : match,
        ),
      },
      label: hasIntendedEscape ? undefined : 'Double the backslashes',
      cost: 0,
      isHighConfidence: true,
    },
  ];
}
