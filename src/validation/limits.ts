/** Collections nested deeper than this overflow the parser's stack in a worker. */
export const MAX_NESTING_DEPTH = 200;

/** Keys, values and items in one document. The parser needs about 0.7 KB for each. */
export const MAX_NODE_COUNT = 500_000;

/** The code of the only error in a text that exceeds either limit above. */
export const TOO_COMPLEX_CODE = 'tooComplex';

/** Applies to errors and to warnings separately. */
export const MAX_DIAGNOSTIC_COUNT = 50;
