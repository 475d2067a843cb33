import type { Transaction } from '@codemirror/state';
import type { ChangeKind } from '../src/editor/protocol';

const TYPING_EVENTS = [
  'input.type',
  'delete.backward',
  'delete.forward',
  'delete.selection',
];

/** The longest insertion that counts as one keystroke, suggestion or IME phrase. */
export const MAX_TYPED_LENGTH = 64;

// An Android keyboard inserts from its own clipboard as text input, without a paste event.
function isClipboardInsertion({ changes }: Transaction): boolean {
  let insertedText = '';
  changes.iterChanges((_start, _end, _newStart, _newEnd, inserted) => {
    insertedText += inserted.toString();
  });
  // Trimming excludes the line break and indentation that Enter inserts.
  const content = insertedText.replace(/^\n */, '');
  return content.length > MAX_TYPED_LENGTH || content.includes('\n');
}

export function getChangeKind(transaction: Transaction): ChangeKind {
  const isTyping =
    TYPING_EVENTS.some(event => transaction.isUserEvent(event)) &&
    !isClipboardInsertion(transaction);
  return isTyping ? 'typing' : 'command';
}
