import { CST } from 'yaml';
import type { Finding } from './finding';
import { MAX_NESTING_DEPTH, MAX_NODE_COUNT } from './limits';

export const TOO_COMPLEX_CODE = 'tooComplex';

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

/**
 * Returns a function to call after the parser has consumed each lexeme. It
 * returns a ComplexityError as soon as a document exceeds a limit. Nodes are
 * counted by their indicators, so that empty keys and values count too.
 */
export function createComplexityCheck(
  stack: readonly CST.Token[],
): ComplexityCheck {
  let nodeCount = 1;
  let isScalarNext = false;
  let flowEntryNodeCount = 0;

  function isInFlowMap(): boolean {
    const top = stack[stack.length - 1];
    return top?.type === 'flow-collection' && top.start.source === '{';
  }

  function countNodes(type: CST.TokenType | null): void {
    if (type === 'space' || type === 'newline' || type === 'comment') return;
    if (type !== 'flow-seq-end' && type !== 'flow-map-end') {
      nodeCount += flowEntryNodeCount;
    }
    flowEntryNodeCount = 0;
    switch (type) {
      case 'doc-start':
      case 'doc-end':
        nodeCount = 1;
        break;
      case 'seq-item-ind':
      case 'explicit-key-ind':
        nodeCount += 1;
        break;
      case 'map-value-ind':
        nodeCount += isInFlowMap() ? 0 : 2;
        break;
      case 'flow-seq-start':
      case 'flow-map-start':
      case 'comma':
        flowEntryNodeCount = isInFlowMap() ? 2 : 1;
        break;
      default:
        isScalarNext = type === 'scalar';
    }
  }

  /** The stack holds the document, the open collections and at most one scalar. */
  function getNestingDepth(): number {
    return stack.length - (CST.isCollection(stack[stack.length - 1]) ? 1 : 2);
  }

  return (lexeme, offset) => {
    if (isScalarNext) isScalarNext = false;
    else countNodes(CST.tokenType(lexeme));

    if (nodeCount > MAX_NODE_COUNT) {
      return new ComplexityError('nodeCount', offset);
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
