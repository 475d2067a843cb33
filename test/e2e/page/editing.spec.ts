import { expect } from '@playwright/test';
import { test } from './pageHost';

const FOUR_SPACES = 'a:\n    b:';

test('Enter after a key indents by the width of the file', async ({
  host,
  page,
}) => {
  await host.editDocument(FOUR_SPACES);
  await page.keyboard.press('Enter');
  expect(await host.getReportedText()).toBe(`${FOUR_SPACES}\n        `);
});

test('Backspace in indentation removes one level', async ({ host, page }) => {
  await host.editDocument(`${FOUR_SPACES}\n        `);
  await page.keyboard.press('Backspace');
  expect(await host.getReportedText()).toBe(`${FOUR_SPACES}\n    `);
});

test('Tab inserts spaces', async ({ host, page }) => {
  await host.editDocument('a:\n');
  await page.keyboard.press('Tab');
  expect(await host.getReportedText()).toBe('a:\n  ');
});

test('takes the indent width from text pasted into a new file', async ({
  host,
  page,
}) => {
  await host.editDocument('');
  await page.keyboard.insertText(FOUR_SPACES);
  await host.sendMessage({ type: 'runCommand', command: 'outdent' });
  expect(await host.getReportedText()).toBe('a:\nb:');
});

for (const key of ['x', 'Enter', 'Backspace', 'Delete']) {
  test(`reports the ${key} key as typing`, async ({ host, page }) => {
    await host.editDocument('abcd', { anchor: 2 });
    await page.keyboard.press(key);
    expect(await host.getMessages('textChanged')).toMatchObject([
      { kind: 'typing' },
    ]);
  });
}

test('reports a key-row character as typing', async ({ host }) => {
  await host.editDocument('a');
  await host.sendMessage({ type: 'insertText', text: ':' });
  expect(await host.getMessages('textChanged')).toMatchObject([
    { kind: 'typing' },
  ]);
});

for (const [command, expected] of [
  ['indent', 'a:\n    b: 1\n    c: 2\nd: 3'],
  ['outdent', 'a:\nb: 1\nc: 2\nd: 3'],
  ['toggleComment', 'a:\n  # b: 1\n  # c: 2\nd: 3'],
  ['duplicateLine', 'a:\n  b: 1\n  c: 2\n  b: 1\n  c: 2\nd: 3'],
  ['moveLineUp', '  b: 1\n  c: 2\na:\nd: 3'],
  ['moveLineDown', 'a:\nd: 3\n  b: 1\n  c: 2'],
]) {
  test(`${command} changes the selected lines in one command`, async ({
    host,
  }) => {
    await host.editDocument('a:\n  b: 1\n  c: 2\nd: 3', {
      anchor: 6,
      head: 13,
    });
    await host.sendMessage({ type: 'runCommand', command });
    expect(await host.getReportedText()).toBe(expected);
    expect(await host.getMessages('textChanged')).toMatchObject([
      { kind: 'command' },
    ]);
  });
}

for (const [command, anchor, head] of [
  ['moveCaretLeft', 3, 3],
  ['moveCaretRight', 7, 7],
  ['moveCaretUp', 2, 2],
  ['moveCaretDown', 10, 10],
  ['selectAll', 0, 10],
]) {
  test(`${command} keeps surrogate pairs whole`, async ({ host }) => {
    await host.editDocument('😀\n😀😀\n😀', { anchor: 5 });
    await host.sendMessage({ type: 'runCommand', command });
    const { selection } = await host.getLastMessage('caretChanged');
    expect(selection).toEqual({ anchor, head });
  });
}
