import { Text } from '@codemirror/state';
import fc from 'fast-check';
import {
  createChunkDecoder,
  createChunkEncoder,
} from '../../webview/worker/textChunks';

const TEXT = Text.of(
  Array.from({ length: 5000 }, (_, index) => `key${index}: 1`),
);

test('the decoder returns the text after any sequence of edits', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(), fc.nat(9000), fc.nat(500))),
      edits => {
        const encodeText = createChunkEncoder();
        const decodeChunks = createChunkDecoder();
        let text = TEXT;
        return edits.every(([position, deletedLength, lineCount]) => {
          const start = position % (text.length + 1);
          text = text.replace(
            start,
            start + deletedLength,
            Text.of(Array(lineCount + 1).fill('x')),
          );
          return decodeChunks(encodeText(text)) === text.toString();
        });
      },
    ),
    { seed: 1 },
  );
});

test('one keystroke sends one chunk of text', () => {
  const encodeText = createChunkEncoder();
  encodeText(TEXT);
  const chunks = encodeText(TEXT.replace(20_000, 20_000, Text.of(['x'])));
  expect(chunks.filter(chunk => typeof chunk === 'string')).toHaveLength(1);
  expect(chunks.length).toBeGreaterThan(10);
});
