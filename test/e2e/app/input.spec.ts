import { expect, expectFileText, test } from './fixtures';

test.describe('pinching', () => {
  test.use({ hasTouch: true });

  async function pinchEditor(page, startDistance: number, endDistance: number) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      const distance =
        startDistance + ((endDistance - startDistance) * step) / 10;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side, id) => ({
          id,
          x: 200,
          y: 400 + (side * distance) / 2,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  test('changes the font size setting', async ({ app, page }) => {
    await app.openFile('deploy.yml');
    await pinchEditor(page, 200, 300);
    await expect(app.editor).toHaveCSS('font-size', '19px');
    await app.pressButton('Back');
    await app.selectTab('Settings');
    await expect(page.getByText('19 sp')).toBeVisible();
  });

  test('stops at the smallest font size', async ({ app, page }) => {
    await app.openFile('deploy.yml');
    await pinchEditor(page, 400, 60);
    await expect(app.editor).toHaveCSS('font-size', '10px');
  });

  test('keeps the same part of the file in view', async ({ app, page }) => {
    await app.openFile(
      'list.yml',
      Array.from({ length: 2000 }, (_, index) => `- line ${index + 1}\n`).join(
        '',
      ),
    );
    await app.goToLine(1500);
    await app.pressButton('Hide keyboard');
    await pinchEditor(page, 200, 300);
    await expect(app.editor).toHaveCSS('font-size', '19px');
    await expect(app.getLine('line 1500')).toBeInViewport();
  });
});

test('a hardware keyboard goes to a line, comments it out and saves', async ({
  app,
  page,
}) => {
  await app.openFile('app.yml', 'a: 1\nb: 2\n');
  await app.editor.click();
  await page.keyboard.press('ControlOrMeta+g');
  await app.getField('Line number').fill('2');
  await page.keyboard.press('Enter');
  await expect(app.editor).toBeFocused();
  await page.keyboard.press('ControlOrMeta+/');
  await page.keyboard.press('ControlOrMeta+s');
  await expectFileText(app, 'app.yml', 'a: 1\n# b: 2\n');
});

test('the Find shortcut focuses the field of an open panel', async ({
  app,
  page,
}) => {
  await app.openFile('deploy.yml');
  await app.pressButton('Search');
  await app.moveToLineEnd('kind');
  await page.keyboard.press('ControlOrMeta+f');
  await expect(app.getField('Find text')).toBeFocused();
});

test('closing the search returns the focus to the text', async ({ app }) => {
  await app.openFile('deploy.yml');
  await app.typeAtLineEnd('replicas', '0');
  await app.pressButton('Search');
  await app.pressButton('Close search');
  await expect(app.editor).toBeFocused();
});

test('the second tap of a double tap does not dismiss the dialog that the first opens', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openFile('deploy.yml');
  await app.typeAtLineEnd('replicas', '0');
  await app.getButton('Back').hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.down();
  await page.mouse.up();
  await expect(app.getDialog('Save changes?')).toBeAttached();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await expect(app.getDialog('Save changes?')).toBeVisible();
});
