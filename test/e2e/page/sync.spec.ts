import { expect } from '@playwright/test';
import { DEFAULT_OPTIONS, generateMap, LOADED_VERSION, test } from './pageHost';

const APPEND_EDIT = {
  type: 'applyEdit',
  version: LOADED_VERSION,
  change: { start: 4, end: 4, insertedText: '0' },
  selection: { anchor: 5, head: 5 },
  resultLength: 5,
};

test('asks for a document and confirms that it is shown', async ({ host }) => {
  expect(await host.getMessages('pageReady')).toHaveLength(1);
  await host.loadDocument('a: 1');
  await expect(host.content).toHaveText('a: 1');
  expect(await host.getMessages('documentLoaded')).toHaveLength(1);
});

test('handles the messages that arrive before its main script, in order', async ({
  host,
  page,
}) => {
  const earlyMessages = [
    {
      type: 'loadDocument',
      epoch: 1,
      text: 'a: 1',
      selection: { anchor: 0, head: 0 },
      options: DEFAULT_OPTIONS,
    },
    APPEND_EDIT,
  ];
  await page.addInitScript(messages => {
    window.ReactNativeWebView.postMessage = () => {
      for (const message of messages.splice(0)) {
        const data = JSON.stringify(message);
        document.dispatchEvent(new MessageEvent('message', { data }));
      }
    };
  }, earlyMessages);
  await page.reload();
  await expect(host.content).toHaveText('a: 10');
});

for (const target of ['document', 'window']) {
  test(`receives a message dispatched on ${target}`, async ({ host }) => {
    await host.loadDocument('');
    await host.sendMessage({ type: 'insertText', text: ':' }, target);
    await expect(host.content).toHaveText(':');
  });
}

test('shows a host edit without reporting it back', async ({ host }) => {
  await host.loadDocument('a: 1');
  await host.sendMessage(APPEND_EDIT);
  await expect(host.content).toHaveText('a: 10');
  expect(await host.getMessages('textChanged')).toEqual([]);
});

test('accepts no typing between a conflict and the next load', async ({
  host,
  page,
}) => {
  await host.editDocument('a: 1');
  await page.keyboard.type('2');
  await host.sendMessage(APPEND_EDIT);
  await page.keyboard.type('3');
  await expect(host.content).toHaveText('a: 12');
  expect(await host.getMessages('pageReady')).toHaveLength(2);
});

test('reports the position and key path of the caret', async ({
  host,
  page,
}) => {
  await host.editDocument('pods:\n  - name: web\n    image: shop');
  await page.keyboard.press('ArrowLeft');
  expect(await host.getLastMessage('caretChanged')).toMatchObject({
    position: { line: 3, col: 15 },
    keyPath: ['pods', 'web', 'image'],
  });
});

test('reports gaining and losing the focus', async ({ host }) => {
  const getFocus = () => host.getLastMessage('focusChanged');
  await host.editDocument('a: 1');
  await expect.poll(getFocus).toMatchObject({ hasFocus: true });
  await host.sendMessage({ type: 'blurEditor' });
  await expect.poll(getFocus).toMatchObject({ hasFocus: false });
});

test('scrolls to the selection of the first document', async ({ host }) => {
  const text = generateMap(5000);
  await host.loadDocument(text, { anchor: text.indexOf('key3000') });
  await expect(host.getLineNumber(3000)).toBeInViewport();
});

test('clamps and shows the selection of a replacing document', async ({
  host,
}) => {
  await host.loadDocument(generateMap(5000));
  await host.loadDocument(generateMap(900), { anchor: 70_000 });
  await expect(host.getLineNumber(900)).toBeInViewport();
});

for (const [keys, shortcut] of [
  ['ControlOrMeta+z', 'undo'],
  ['ControlOrMeta+Shift+Z', 'redo'],
  ['ControlOrMeta+y', 'redo'],
  ['ControlOrMeta+s', 'save'],
  ['ControlOrMeta+f', 'search'],
]) {
  test(`forwards ${keys} as ${shortcut}`, async ({ host, page }) => {
    await host.editDocument('');
    await page.keyboard.type('abc');
    await page.keyboard.press(keys);
    expect(await host.getMessages('shortcutPressed')).toMatchObject([
      { shortcut },
    ]);
    await expect(host.content).toHaveText('abc');
  });
}

test('cancels and forwards the system undo gesture', async ({ host }) => {
  await host.editDocument('a: 1');
  const isAllowed = await host.content.evaluate(element =>
    element.dispatchEvent(
      new InputEvent('beforeinput', {
        inputType: 'historyUndo',
        cancelable: true,
      }),
    ),
  );
  expect(isAllowed).toBe(false);
  expect(await host.getMessages('shortcutPressed')).toMatchObject([
    { shortcut: 'undo' },
  ]);
});

test('validates the current text in the worker', async ({ host, page }) => {
  await host.editDocument('a: 1\n');
  await page.keyboard.insertText('a: 2');
  await host.sendMessage({
    type: 'runTask',
    taskId: 7,
    task: { kind: 'validate' },
  });
  await expect
    .poll(() => host.getLastMessage('taskFinished'))
    .toMatchObject({
      taskId: 7,
      version: { epoch: 1, changeCount: 1 },
      result: { ok: false, errors: [{ line: 2 }] },
    });
});

test.describe(() => {
  // Chromium logs the blocked worker.
  test.use({ expectedErrorPattern: /worker-src/ });

  test('fails a task when a policy blocks the worker', async ({
    host,
    page,
  }) => {
    await host.loadDocument('a: 1');
    await page.evaluate(() =>
      document.head.insertAdjacentHTML(
        'beforeend',
        `<meta http-equiv="Content-Security-Policy" content="worker-src 'none'">`,
      ),
    );
    await host.sendMessage({
      type: 'runTask',
      taskId: 7,
      task: { kind: 'validate' },
    });
    await expect
      .poll(() => host.getMessages('taskFailed'))
      .toMatchObject([{ taskId: 7 }]);
  });
});
