import { CST } from 'yaml';
import type { Finding } from './finding';
import { MAX_NESTING_DEPTH, MAX_NODE_COUNT, TOO_COMPLEX_CODE } from './limits';
import { createNodeCounter, exceedsNodeLimit } from './nodeCount';

export class ComplexityError extends Error {
  readonly finding: Finding;

  constructor(
    readonly limit: 'nestingDepth' | 'nodeCount',
    offset: number,
  ) {
    super(`The ${limit} limit is exceeded at offset ${offset}`);
    const reason =
      limit === 'nestingDepth'
        ? `it is nested more than ${MAX_NESTING_DEPTH} levels deep`
        : `a document has more than ${MAX_NODE_COUNT.toLocaleString('en-US')} keys and values`;
    this.finding = {
      code: TOO_COMPLEX_CODE,
      title: 'Too complex to check',
      message: `This file is too complex to check: ${reason}. You can still edit and save it.`,
      offset,
    };
  }
}

type ComplexityCheck = (
  lexeme: string,
  offset: number,
) => ComplexityError | undefined;

/** When a document reaches this many nodes, the rest is counted before the parser continues. */
const LOOKAHEAD_NODE_COUNT = 10_000;

/**
 * Returns a function to call after the parser has consumed each lexeme of
 * `text`. It returns a ComplexityError as soon as a document exceeds a limit.
 */
export function createComplexityCheck(
  text: string,
  stack: readonly CST.Token[],
): ComplexityCheck {
  const countNodes = createNodeCounter();
  let hasLookedAhead = false;

  /** The stack holds the document, the open collections and at most one scalar. */
  function getNestingDepth(): number {
    return stack.length - (CST.isCollection(stack[stack.length - 1]) ? 1 : 2);
  }

  return (lexeme, offset) => {
    const nodeCount = countNodes(lexeme);
    const shouldLookAhead =
      !hasLookedAhead && nodeCount >= LOOKAHEAD_NODE_COUNT;
    if (shouldLookAhead) hasLookedAhead = true;

    if (
      nodeCount > MAX_NODE_COUNT ||
      (shouldLookAhead && exceedsNodeLimit(text))
    ) {
      return new ComplexityError('nodeCount', 0);
    }
    if (
      stack.length > MAX_NESTING_DEPTH &&
      getNestingDepth() > MAX_NESTING_DEPTH
    ) {
      return new ComplexityError('nestingDepth', offset);
    }
    return undefined;
  };
}
