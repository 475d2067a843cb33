import { expect } from '@playwright/test';
import { LOADED_VERSION, test } from './pageHost';

const LINES = ['ports:', '- 80', '- 443', 'name: web'];

test.beforeEach(async ({ host }) => {
  await host.loadDocument(LINES.join('\n'), { anchor: 9 });
  await host.getLineNumber(1).click();
});

test('a tap on the gutter folds the block', async ({ host }) => {
  await expect(host.lines).toHaveText(['ports:…', 'name: web']);
});

test('folding takes no focus', async ({ host }) => {
  await expect(host.content).not.toBeFocused();
});

test('folding moves a hidden caret to the header', async ({ host }) => {
  const { position } = await host.getLastMessage('caretChanged');
  expect(position).toEqual({ line: 1, col: 7 });
});

test('a second tap unfolds the block', async ({ host }) => {
  await host.getLineNumber(1).click();
  await expect(host.lines).toHaveText(LINES);
});

test('going to a line unfolds it', async ({ host }) => {
  await host.sendMessage({
    type: 'goToPosition',
    position: { line: 2, col: 1 },
  });
  await expect(host.lines).toHaveText(LINES);
});

test('selecting a match at the end of a fold unfolds it', async ({ host }) => {
  await host.sendMessage({
    type: 'selectRange',
    version: LOADED_VERSION,
    range: { start: 14, end: 17 },
  });
  await expect(host.lines).toHaveText(LINES);
});

for (const [name, start, end] of [
  ['inside', 9, 11],
  ['across the start of', 0, 11],
  ['across the end of', 14, 22],
  ['around', 0, 27],
]) {
  test(`a host edit ${name} a fold unfolds it`, async ({ host }) => {
    const text = LINES.join('\n');
    await host.sendMessage({
      type: 'applyEdit',
      version: LOADED_VERSION,
      change: { start, end, insertedText: text.slice(start, end) },
      selection: { anchor: 0, head: 0 },
      resultLength: text.length,
    });
    await expect(host.lines).toHaveText(LINES);
  });
}

test('indenting a folded header unfolds it', async ({ host }) => {
  await host.sendMessage({ type: 'runCommand', command: 'indent' });
  await expect(host.lines).toHaveCount(LINES.length);
});
