// A minimal host for the editor page, in place of React Native.

import { test as base, expect } from '@playwright/test';
import { editorHtml } from '../../../src/generated/editorHtml';
import { lightPalette } from '../../../src/theme/colors';
import { collectPageErrors } from '../collectPageErrors';

export const PAGE_URL = 'https://editor.invalid/';

export const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 15; Pixel 9; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/140.0.0.0 Mobile Safari/537.36';

export const DEFAULT_OPTIONS = {
  colors: lightPalette,
  isDark: false,
  fontSize: 14,
  lineWrap: false,
  syntaxHighlight: true,
  isScreenReaderEnabled: false,
};

const BRIDGE_SCRIPT = `
  window.pageMessages = [];
  window.ReactNativeWebView = {
    postMessage: data => window.pageMessages.push(JSON.parse(data)),
  };`;

async function openEditorPage(page) {
  await page.addInitScript(BRIDGE_SCRIPT);
  await page.route(PAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body: editorHtml }),
  );
  await page.goto(PAGE_URL);
  let loadedText = '';

  function sendMessage(message, target = 'document') {
    return page.evaluate(
      ([data, targetName]) => {
        window[targetName].dispatchEvent(new MessageEvent('message', { data }));
      },
      [JSON.stringify(message), target],
    );
  }

  function getMessages(type) {
    return page.evaluate(
      expectedType =>
        window.pageMessages.filter(message => message.type === expectedType),
      type,
    );
  }

  async function getLastMessage(type) {
    return (await getMessages(type)).at(-1);
  }

  async function loadDocument(
    text,
    { anchor = 0, head = anchor, ...options } = {},
  ) {
    loadedText = text;
    await sendMessage({
      type: 'loadDocument',
      epoch: 1,
      text,
      selection: { anchor, head },
      options: { ...DEFAULT_OPTIONS, ...options },
    });
  }

  /** Loads `text` and focuses it, by default with the caret at its end. */
  async function editDocument(text, options = {}) {
    await loadDocument(text, { anchor: text.length, ...options });
    await sendMessage({ type: 'focusEditor' });
  }

  /** Returns the loaded text with every reported change applied. */
  async function getReportedText() {
    let text = loadedText;
    for (const { changes } of await getMessages('textChanged')) {
      for (const { start, end, insertedText } of changes.reverse()) {
        text = text.slice(0, start) + insertedText + text.slice(end);
      }
    }
    return text;
  }

  return {
    sendMessage,
    getMessages,
    getLastMessage,
    loadDocument,
    editDocument,
    getReportedText,
    setOptions: options =>
      sendMessage({
        type: 'setOptions',
        options: { ...DEFAULT_OPTIONS, ...options },
      }),
    content: page.getByRole('textbox', { name: 'YAML editor' }),
    lines: page.locator('.cm-line'),
    getLineNumber: lineNumber =>
      page
        .locator('.cm-lineNumbers')
        .getByText(String(lineNumber), { exact: true })
        .filter({ visible: true }),
  };
}

/** The version of the text that `loadDocument` sends. */
export const LOADED_VERSION = { epoch: 1, changeCount: 0 };

export function generateMap(keyCount) {
  return Array.from(
    { length: keyCount },
    (_, index) => `key${index + 1}: value`,
  ).join('\n');
}

export const test = base.extend({
  expectedErrorPattern: [null, { option: true }],
  host: async ({ page, expectedErrorPattern }, use) => {
    const errors = collectPageErrors(page);
    await use(await openEditorPage(page));
    expect(errors.filter(error => !expectedErrorPattern?.test(error))).toEqual(
      [],
    );
  },
});
