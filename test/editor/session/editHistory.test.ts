import {
  recordEdit,
  type Edit,
  type EditHistory,
} from '../../../src/editor/session/editHistory';

function recordEdits(edits: Partial<Edit>[], isTyping = true) {
  const defaults = {
    start: 0,
    deletedText: '',
    insertedText: '',
    caretBefore: 0,
    caretAfter: 0,
    timestamp: 0,
  };
  let history: EditHistory = { undoStack: [], redoStack: [], isTyping: false };
  for (const edit of edits)
    history = recordEdit(history, { ...defaults, ...edit }, isTyping);
  return history.undoStack;
}

it('measures the merge interval from the previous keystroke', () => {
  const edits = ['a', 'b', 'c'].map((insertedText, start) => ({
    start,
    insertedText,
    timestamp: start * 700,
  }));
  expect(recordEdits(edits)).toMatchObject([{ insertedText: 'abc' }]);
});

it('merges consecutive backspaces', () => {
  const edits = [
    { start: 5, deletedText: 'c' },
    { start: 4, deletedText: 'b' },
  ];
  expect(recordEdits(edits)).toMatchObject([
    { start: 4, deletedText: 'bc', insertedText: '' },
  ]);
});

it('merges an IME rewrite of the current word', () => {
  const edits = [
    { start: 2, insertedText: 'h' },
    { start: 0, deletedText: 'teh', insertedText: 'the' },
  ];
  expect(recordEdits(edits)).toMatchObject([
    { start: 0, deletedText: 'te', insertedText: 'the' },
  ]);
});

it('does not merge typing at another position', () => {
  expect(
    recordEdits([{ insertedText: 'a' }, { start: 2, insertedText: 'b' }]),
  ).toHaveLength(2);
});

it('records nothing for a character that is typed and deleted', () => {
  expect(recordEdits([{ insertedText: 'a' }, { deletedText: 'a' }])).toEqual(
    [],
  );
});

it.each([
  [200, 0],
  [201, 1],
])('after %i edits, the oldest has index %i', (editCount, expectedIndex) => {
  const edits = Array.from({ length: editCount }, (_, start) => ({
    start,
    insertedText: 'a',
  }));
  const undoStack = recordEdits(edits, false);
  expect(undoStack).toHaveLength(200);
  expect(undoStack[0].start).toBe(expectedIndex);
});

it('keeps the last 8 of 200 edits that each replace 2 MB', () => {
  const texts = {
    deletedText: 'a'.repeat(2_097_152),
    insertedText: 'b'.repeat(2_097_152),
  };
  const edits = Array.from({ length: 200 }, (_, timestamp) => ({
    ...texts,
    timestamp,
  }));
  expect(recordEdits(edits, false).map(edit => edit.timestamp)).toEqual([
    192, 193, 194, 195, 196, 197, 198, 199,
  ]);
});
