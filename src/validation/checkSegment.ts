import { checkNodes } from './checkNodes';
import { ComplexityError } from './complexity';
import { findCodeFences } from './errors/codeFence';
import { findControlCharacters } from './errors/controlCharacters';
import { findDirectiveErrors } from './errors/directives';
import type { Finding, Findings } from './finding';
import { MAX_DIAGNOSTIC_COUNT } from './limits';
import { diagnoseSyntax, mapToOriginal } from './syntax/diagnoseSyntax';
import { TEXT_START } from './syntax/excerpt';
import { parseStream, type ParsedStream } from './syntax/parseStream';
import { countDocuments } from './syntax/tokens';

export interface SegmentResult extends Findings {
  documentCount: number;
  /** False if the findings were skipped, because earlier segments have enough errors. */
  isComplete: boolean;
}

/** A longer text is not parsed again to check the nodes after its first syntax error. */
const MAX_REPARSED_LENGTH = 256 * 1024;

function checkInvalidText(text: string, stream: ParsedStream): Findings {
  const codeFences = findCodeFences(text);
  if (codeFences.length > 0) return { errors: codeFences, warnings: [] };

  const { tokens, firstError } = stream;
  const diagnosis = diagnoseSyntax(text, {
    origin: TEXT_START,
    tokens,
    firstError,
  });
  const edits = text.length <= MAX_REPARSED_LENGTH ? diagnosis.edits : [];
  const { errors, warnings } =
    edits.length > 0
      ? checkNodes(
          diagnosis.repairedText,
          parseStream(diagnosis.repairedText).roots,
        )
      : checkNodes(text, stream.roots);
  const reliableEnd =
    edits.length > 0
      ? diagnosis.reliableEnd
      : Math.min(
          diagnosis.reliableEnd,
          diagnosis.errors[0].offset,
          firstError?.start ?? 0,
        );

  const selectReliable = (findings: Finding[]): Finding[] =>
    findings
      .map(finding => mapToOriginal(finding, edits))
      .filter(({ offset }) => offset < reliableEnd);
  return {
    errors: [...diagnosis.errors, ...selectReliable(errors)],
    warnings: selectReliable(warnings),
  };
}

function selectFirst(findings: Finding[]): Finding[] {
  return findings
    .sort((a, b) => a.offset - b.offset)
    .filter(({ offset }, index) => offset !== findings[index - 1]?.offset)
    .slice(0, MAX_DIAGNOSTIC_COUNT);
}

/** Checks whole documents. Without `shouldDiagnose`, those with a syntax error are only counted. */
export function checkSegment(
  text: string,
  shouldDiagnose: boolean,
): SegmentResult {
  try {
    const stream = parseStream(text);
    const documentCount = countDocuments(stream.tokens);
    if (stream.firstError && !shouldDiagnose) {
      return { documentCount, errors: [], warnings: [], isComplete: false };
    }
    const { errors, warnings } = stream.firstError
      ? checkInvalidText(text, stream)
      : checkNodes(text, stream.roots);
    return {
      documentCount,
      errors: selectFirst([
        ...findControlCharacters(text),
        ...errors,
        ...findDirectiveErrors(stream.tokens),
      ]),
      warnings: selectFirst(warnings),
      isComplete: true,
    };
  } catch (error) {
    if (!(error instanceof ComplexityError)) throw error;
    return {
      documentCount: 1,
      errors: [error.finding],
      warnings: [],
      isComplete: true,
    };
  }
}
