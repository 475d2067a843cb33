import { expect } from '@playwright/test';
import { createImeKeyboard } from '../imeKeyboard';
import { ANDROID_USER_AGENT, test } from './pageHost';

test.use({ userAgent: ANDROID_USER_AGENT });

test('does not use EditContext', async ({ host }) => {
  await host.loadDocument('');
  expect(
    await host.content.evaluate(element => element.editContext),
  ).toBeNull();
});

test('turns off corrections and suggestions', async ({ host }) => {
  await host.loadDocument('');
  await expect(host.content).toHaveAttribute('spellcheck', 'false');
  await expect(host.content).toHaveAttribute('autocorrect', 'off');
  await expect(host.content).toHaveAttribute('autocapitalize', 'off');
  await expect(host.content).toHaveAttribute('writingsuggestions', 'false');
});

test('reports uncommitted text as typing', async ({ host, page }) => {
  await host.editDocument('');
  const keyboard = await createImeKeyboard(page);
  await keyboard.composeText('name');
  await expect.poll(host.getReportedText).toBe('name');
  expect(await host.getLastMessage('textChanged')).toMatchObject({
    kind: 'typing',
  });
});

test('a key-row character does not duplicate the composed word', async ({
  host,
  page,
}) => {
  await host.editDocument('');
  const keyboard = await createImeKeyboard(page);
  await keyboard.composeText('name');
  await host.sendMessage({ type: 'insertText', text: ':' });
  await keyboard.composeText('s');
  await expect.poll(host.getReportedText).toBe('name:s');
  await expect(host.content).toHaveText('name:s');
});

test('an undone composed word does not come back', async ({ host, page }) => {
  await host.editDocument('a: ');
  const keyboard = await createImeKeyboard(page);
  await keyboard.composeText('web');
  await host.sendMessage({
    type: 'applyEdit',
    version: { epoch: 1, changeCount: 3 },
    change: { start: 3, end: 6, insertedText: '' },
    selection: { anchor: 3, head: 3 },
    resultLength: 3,
  });
  await keyboard.composeText('db');
  await expect(host.content).toHaveText('a: db');
});

test('ending a composition reports no loss of focus', async ({
  host,
  page,
}) => {
  await host.editDocument('');
  const keyboard = await createImeKeyboard(page);
  await keyboard.composeText('name');
  await host.sendMessage({ type: 'runCommand', command: 'indent' });
  await keyboard.composeText('space');
  expect(await host.getMessages('focusChanged')).toMatchObject([
    { hasFocus: true },
  ]);
});

test('Enter indents, although Android delivers it late', async ({
  host,
  page,
}) => {
  await host.editDocument('spec:');
  await page.keyboard.press('Enter');
  await expect.poll(host.getReportedText).toBe('spec:\n  ');
});

test('composes a word whose colour changes, after wrapped indentation', async ({
  host,
  page,
}) => {
  await host.editDocument('a:\n  ', { lineWrap: true });
  const keyboard = await createImeKeyboard(page);
  await keyboard.composeText('nullable');
  await expect.poll(host.getReportedText).toBe('a:\n  nullable');
});
