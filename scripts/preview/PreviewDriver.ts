import type { FrameLocator, Locator, Page } from '@playwright/test';

/** Operates the preview as a user does. The end-to-end tests and the screenshots share it. */
export class PreviewDriver {
  readonly page: Page;
  readonly editorFrame: FrameLocator;
  readonly editor: Locator;
  readonly unsavedDot: Locator;

  constructor(page: Page) {
    this.page = page;
    this.editorFrame = page.frameLocator('iframe');
    this.editor = this.editorFrame.getByRole('textbox', {
      name: 'YAML editor',
    });
    this.unsavedDot = page.getByLabel('Unsaved changes');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getDialog(name: string): Locator {
    return this.page.getByRole('dialog', { name, exact: true });
  }

  getRecentRow(fileName: string): Locator {
    return this.page.getByRole('button', { name: `${fileName}, ` });
  }

  getLine(text: string | RegExp): Locator {
    return this.editorFrame.locator('.cm-line', { hasText: text });
  }

  async launchApp(query = ''): Promise<void> {
    await this.page.goto(`/${query}`);
    await this.page.getByText('Open file').waitFor({ state: 'attached' });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectMenuItem(name: string): Promise<void> {
    await this.pressButton('More options');
    await this.page.getByRole('menuitem', { name }).click();
  }

  async pickFile(fileName: string): Promise<void> {
    await this.pressButton('Open file');
    await this.pressButton(fileName);
  }

  /** Opens `fileName` and waits for its text. With `content`, creates the file first. */
  async openFile(fileName: string, content?: string | Buffer): Promise<void> {
    if (content !== undefined) await this.writeFile(fileName, content);
    await this.pickFile(fileName);
    await this.editor.waitFor();
  }

  async goToLine(input: number | string): Promise<void> {
    await this.selectMenuItem('Go to line');
    await this.getField('Line number').fill(String(input));
    await this.page.keyboard.press('Enter');
  }

  /** Taps the first line that contains `lineText`, and moves the caret to its end. */
  async moveToLineEnd(lineText: string | RegExp): Promise<void> {
    await this.getLine(lineText)
      .first()
      .click({ position: { x: 24, y: 8 } });
    await this.page.keyboard.press('End');
  }

  async typeAtLineEnd(lineText: string | RegExp, text: string): Promise<void> {
    await this.moveToLineEnd(lineText);
    await this.page.keyboard.type(text);
    await this.unsavedDot.waitFor();
  }

  async pasteText(text: string): Promise<void> {
    await this.editor.evaluate((element, pastedText) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pastedText);
      element.dispatchEvent(
        new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        }),
      );
    }, text);
  }

  async saveFile(): Promise<void> {
    await this.pressButton('Save');
    await this.page.getByText('Saved', { exact: true }).waitFor();
    await this.unsavedDot.waitFor({ state: 'detached' });
  }

  /** Drags `locator` sideways by `distance`, and leaves the pointer down. */
  async dragSideways(locator: Locator, distance: number): Promise<void> {
    await locator.hover();
    const { x, y, width, height } = (await locator.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, {
      steps: 12,
    });
  }

  /** Writes to the preview's device storage, as another app would. */
  async writeFile(fileName: string, content: string | Buffer): Promise<void> {
    await this.page.evaluate(
      async ({ name, bytes }) => {
        const directory = await navigator.storage.getDirectory();
        const handle = await directory.getFileHandle(name, { create: true });
        await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
      },
      { name: fileName, bytes: new Uint8Array(Buffer.from(content)) },
    );
  }

  async readFile(fileName: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(async name => {
      const directory = await navigator.storage.getDirectory();
      const file = await (await directory.getFileHandle(name)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    }, fileName);
    return Buffer.from(bytes);
  }

  async deleteFile(fileName: string): Promise<void> {
    await this.page.evaluate(
      async name => (await navigator.storage.getDirectory()).removeEntry(name),
      fileName,
    );
  }

  /** Stores `value` as an earlier launch would have. It applies from the next launch. */
  async storeValue(key: string, value: unknown): Promise<void> {
    await this.page.evaluate(
      ([name, json]) => localStorage.setItem(name, json),
      [key, JSON.stringify(value)],
    );
  }
}
