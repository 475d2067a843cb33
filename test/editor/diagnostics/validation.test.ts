import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectNoText,
  expectText,
  getFileText,
  launchWithFile,
  pressButton,
  runAction,
  services,
  setFileContent,
  storeValue,
} from '../../support/app';
import {
  getEditorText,
  launchWithDirtyEditor,
  typeAtEnd,
} from '../../support/editor';

describe('the status chip', () => {
  it('shows the line of the first error on open, without a sheet', async () => {
    await launchWithFile('a: 1\na: 2');
    expectText('Error at line 2');
    expectNoText('Go to error');
  });

  it('resets on an edit, and has a result 1 s later', async () => {
    await launchWithDirtyEditor();
    await advanceTime(999);
    expectText('Not checked');
    await advanceTime(1);
    expectText('Valid');
  });

  it('has its result back when Undo restores the checked text', async () => {
    await launchWithDirtyEditor();
    await pressButton('Undo');
    expectText('Valid');
  });

  it('stays at Not checked when Check while typing is off', async () => {
    storeValue('settings', { checkWhileTyping: false });
    await launchWithDirtyEditor();
    await advanceTime(5000);
    expectText('Not checked');
  });

  it('ignores a result for an outdated text', async () => {
    services.webView.worker.delayMs = 100;
    await launchWithFile('a: ');
    await typeAtEnd('[');
    await advanceTime(100);
    expectText('Not checked');
  });

  it('ignores a result for another document', async () => {
    services.webView.worker.delayMs = 100;
    await launchWithFile('a: [');
    setFileContent('other.yml', 'b: 1');
    await runAction(() => services.fileStore.sendIncomingFile('other.yml'));
    await advanceTime(100);
    expectNoText(/^Error/);
  });

  it('opens the validation sheet', async () => {
    await launchWithFile('a: 1');
    await pressButton('Valid');
    expectText('Valid YAML, 1 document');
  });
});

describe('the validation sheet', () => {
  async function validateFile(content: string) {
    await launchWithFile(content);
    await pressButton('Validate');
  }

  it.each([
    ['', '0 documents'],
    ['a: 1\n---\nb: 2\n', '2 documents'],
  ])('counts %j as %s', async (content, expectedCount) => {
    await validateFile(content);
    expectText(`Valid YAML, ${expectedCount}`);
  });

  it('shows the position and the surrounding lines of an error', async () => {
    await validateFile('a: 1\r\na: 2\r\nb: 3');
    expectText('Line 2, column 1');
    expect(
      screen
        .getAllByLabelText(/^Line \d: /)
        .map(row => row.props['aria-label']),
    ).toEqual(['Line 1: a: 1', 'Line 2: a: 2', 'Line 3: b: 3']);
  });

  it('goes to the selected one of several errors', async () => {
    await validateFile('a: 1\na: 2\nb: 1\nb: 2');
    await pressButton(/error at line 4/);
    await pressButton('Go to error');
    expectText('Ln 4, Col 1');
  });

  it('lists the warnings of a valid file', async () => {
    await validateFile('after: 21:45');
    expectText('Valid YAML, 1 document');
    expectText('1 warning');
  });

  it('previews a fix', async () => {
    await validateFile('a: 1\nb:2\nc: 3');
    expect(screen.getByLabelText(/^Line 2, added: b:.2$/)).toBeOnTheScreen();
  });

  it('checks again after a fix', async () => {
    await validateFile('a: 1\nb:2\nc: 3');
    await pressButton(/space/);
    expectText('Valid YAML, 1 document');
  });

  it('applies a fix to a CRLF file without changing other bytes', async () => {
    await validateFile('a: 1\r\nb: 2\r\nc:3 # note\r\nd: 4\r\n');
    await pressButton(/space/);
    await pressButton('Done');
    await pressButton('Save');
    expect(getFileText()).toBe('a: 1\r\nb: 2\r\nc: 3 # note\r\nd: 4\r\n');
  });

  it('makes a fix one undo step', async () => {
    await validateFile('a: 1\nb:2\nc: 3');
    await pressButton(/space/);
    await pressButton('Done');
    await pressButton('Undo');
    expect(getEditorText()).toBe('a: 1\nb:2\nc: 3');
  });

  it('says so when the worker fails', async () => {
    services.webView.worker.shouldFail = true;
    await validateFile('a: 1');
    expectText('This file could not be checked');
  });
});

it('reuses a current result for Validate and Save', async () => {
  await launchWithFile('a: 1');
  await pressButton('Validate');
  await pressButton('Done');
  await pressButton('Save');
  expect(services.webView.getMessages('runTask')).toHaveLength(1);
});

it('stops checking while typing after a check has failed', async () => {
  services.webView.worker.shouldFail = true;
  await launchWithDirtyEditor();
  await advanceTime(5000);
  expect(services.webView.getMessages('runTask')).toHaveLength(1);
});

it('marks a diagnostic in the page', async () => {
  await launchWithFile('a: 1\na: 2');
  expect(services.webView.getMessages('setMarkers').at(-1)).toMatchObject({
    markers: [{ line: 2, col: 1, severity: 'error' }],
  });
});

it('edits and saves a file that is too complex to check', async () => {
  const content = '- '.repeat(300);
  await launchWithFile(content);
  await typeAtEnd('a');
  await pressButton('Save');
  expectText(/too complex to check/);
  await pressButton('Save anyway');
  expect(getFileText()).toBe(`${content}a`);
});
