import fc from 'fast-check';
import { handlePageMessage } from '../../../src/editor/page/handlePageMessage';
import { PageConnection } from '../../../src/editor/page/PageConnection';
import {
  redoEdit,
  replaceRange,
  undoEdit,
} from '../../../src/editor/session/editActions';
import {
  createSession,
  createSessionStore,
  UNTITLED_DOCUMENT,
} from '../../../src/editor/session/sessionStore';
import { decodeText, encodeText } from '../../../src/files/encoding';
import { createFakeEditorPage } from '../../fakes/createFakeEditorPage';

fc.configureGlobal({ seed: 20270110, numRuns: 1000 });

const CHARACTERS = ['a', ' ', ':', 'é', '語', '😀', '\u2028', '\n'];
const pageTexts = fc.string({
  unit: fc.constantFrom(...CHARACTERS),
  maxLength: 4,
});
const exactTexts = fc.string({
  unit: fc.constantFrom(...CHARACTERS, '\r\n', '\r'),
  maxLength: 30,
  size: 'max',
});
const fileTexts = fc
  .tuple(fc.constantFrom('', '\uFEFF'), exactTexts)
  .map(parts => parts.join(''));
const pageEdits = fc.record({
  userEvent: fc.constantFrom('input.type', 'input.paste'),
  ranges: fc.array(
    fc.record({ gap: fc.nat(12), length: fc.nat(3), insert: pageTexts }),
    { minLength: 1, maxLength: 3 },
  ),
});

/** Connects a store to a page through two queues, whose delivery the test controls. */
function createConnectedEditor(fileText: string) {
  const context = {
    session: createSessionStore(),
    page: new PageConnection(),
    search: { getState: () => ({ matches: [] }) },
  };
  const pageInbox: string[] = [];
  const hostInbox: string[] = [];
  const startPage = () =>
    createFakeEditorPage(message => hostInbox.push(JSON.stringify(message)));
  context.session.setState(
    createSession({
      ...UNTITLED_DOCUMENT,
      ...decodeText(new Uint8Array(Buffer.from(fileText))),
    }),
  );
  context.page.sendOptions({});
  context.page.setView({
    postMessage: data => pageInbox.push(data),
    requestFocus() {},
  });

  const editor = {
    context,
    page: startPage(),
    getFileText: () =>
      Buffer.from(encodeText(context.session.getState())!).toString(),
    deliverToPage: () =>
      pageInbox.length > 0 &&
      editor.page.handleMessage(JSON.parse(pageInbox.shift()!)),
    deliverToHost: () =>
      hostInbox.length > 0 && handlePageMessage(context, hostInbox.shift()!),
    deliverAllMessages() {
      while (pageInbox.length + hostInbox.length > 0) {
        editor.deliverToHost();
        editor.deliverToPage();
      }
    },
    restartPage() {
      pageInbox.length = 0;
      editor.page = startPage();
    },
  };
  editor.deliverAllMessages();
  return editor;
}

/** Splits `text` at every position that the caret can take. */
function splitCharacters(text: string): string[] {
  return text.match(/\r\n|./gsu) ?? [];
}

/** Returns sorted, disjoint changes, indexed by character. */
function resolveRanges(ranges, characterCount: number) {
  let index = 0;
  return ranges.map(({ gap, length, insert }) => {
    const from = Math.min(index + gap, characterCount);
    index = Math.min(from + length, characterCount);
    return { from, to: index, insert };
  });
}

function editInPage(page, { ranges, userEvent }) {
  const characters = splitCharacters(page.getState().doc.toString());
  const toOffset = (index: number) =>
    characters.slice(0, index).join('').length;
  const changes = resolveRanges(ranges, characters.length).map(
    ({ from, to, insert }) => ({
      from: toOffset(from),
      to: toOffset(to),
      insert,
    }),
  );
  page.dispatchTransaction({ changes, userEvent });
}

it('changes no byte outside the edited ranges', () => {
  fc.assert(
    fc.property(
      fileTexts,
      fc.array(pageEdits, { maxLength: 5 }),
      (fileText, edits) => {
        const editor = createConnectedEditor(fileText);
        const bom = fileText.startsWith('\uFEFF') ? '\uFEFF' : '';
        const lineEnding =
          fileText.match(/\r?\n/)?.[0] ?? fileText.match(/\r/)?.[0] ?? '\n';
        for (const edit of edits) {
          const expected = splitCharacters(
            editor.getFileText().slice(bom.length),
          );
          for (const { from, to, insert } of resolveRanges(
            edit.ranges,
            expected.length,
          ).reverse()) {
            expected.splice(
              from,
              to - from,
              insert.replaceAll('\n', lineEnding),
            );
          }
          editInPage(editor.page, edit);
          editor.deliverAllMessages();
          expect(editor.getFileText()).toBe(bom + expected.join(''));
        }
      },
    ),
  );
});

it('restores the original bytes when every edit is undone', () => {
  fc.assert(
    fc.property(fileTexts, fc.array(pageEdits), (fileText, edits) => {
      const editor = createConnectedEditor(fileText);
      for (const edit of edits) {
        editInPage(editor.page, edit);
        editor.deliverAllMessages();
      }
      edits.forEach(() => undoEdit(editor.context));
      expect(editor.getFileText()).toBe(fileText);
    }),
  );
});

it('converges with the page under delayed messages and page restarts', () => {
  const steps = fc.oneof(
    pageEdits.map(edit => editor => editInPage(editor.page, edit)),
    fc
      .tuple(fc.nat(30), exactTexts)
      .map(([index, insertedText]) => ({ context }) => {
        const start = Math.min(index, context.session.getState().text.length);
        replaceRange(context, { start, end: start, insertedText });
      }),
    fc.constant(editor => editor.deliverToHost()),
    fc.constant(editor => editor.deliverToPage()),
    fc.constantFrom(
      editor => undoEdit(editor.context),
      editor => redoEdit(editor.context),
      editor => editor.restartPage(),
      editor => editor.deliverAllMessages(),
    ),
  );
  fc.assert(
    fc.property(
      fileTexts,
      fc.array(steps, { maxLength: 40, size: 'max' }),
      (fileText, schedule) => {
        const editor = createConnectedEditor(fileText);
        schedule.forEach(runStep => runStep(editor));
        editor.deliverAllMessages();
        const storeText = editor.context.session.getState().text;
        expect(editor.page.getState().doc.toString()).toBe(
          storeText.replace(/\r\n?/g, '\n'),
        );
      },
    ),
  );
});
