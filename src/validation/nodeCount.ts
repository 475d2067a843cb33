import { CST, Lexer } from 'yaml';
import { MAX_NODE_COUNT } from './limits';

/**
 * Returns a function that takes each lexeme of a stream, and returns the number
 * of nodes in the current document so far. Nodes are counted by their
 * indicators, so that empty keys and values count too.
 */
export function createNodeCounter(): (lexeme: string) => number {
  const openBrackets: string[] = [];
  let nodeCount = 1;
  let flowEntryNodeCount = 0;
  let isScalarNext = false;

  const isInFlowMap = (): boolean =>
    openBrackets.length > 0 && openBrackets[openBrackets.length - 1] === '{';

  return lexeme => {
    const type = isScalarNext ? null : CST.tokenType(lexeme);
    isScalarNext = type === 'scalar';
    if (type === 'space' || type === 'newline' || type === 'comment')
      return nodeCount;

    if (type === 'flow-seq-end' || type === 'flow-map-end') openBrackets.pop();
    else nodeCount += flowEntryNodeCount;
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
        if (type !== 'comma') openBrackets.push(lexeme);
        flowEntryNodeCount = isInFlowMap() ? 2 : 1;
        break;
      case 'flow-error-end':
        openBrackets.length = 0;
        break;
      default:
    }
    return nodeCount;
  };
}

/** Approximates the node count from punctuation, far faster than the lexer. */
function estimateNodeCount(text: string): number {
  const indicator = /[,:[]|[ \n](?=- )|-\n/g;
  const blockColon = /:[ \n]/g;
  let nodeCount = 0;
  while (indicator.test(text)) nodeCount += 1;
  while (blockColon.test(text)) nodeCount += 1;
  return nodeCount;
}

/** Detects most texts beyond the node limit without parsing them, in a third of the time. */
export function exceedsNodeLimit(text: string): boolean {
  if (estimateNodeCount(text) < MAX_NODE_COUNT) return false;
  const countNodes = createNodeCounter();
  for (const lexeme of new Lexer().lex(text)) {
    if (countNodes(lexeme) > MAX_NODE_COUNT) return true;
  }
  return false;
}
