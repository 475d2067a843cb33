import { test as base, expect } from '@playwright/test';
import { PreviewDriver } from '../../../scripts/preview/PreviewDriver';

export { expect };

/** `app` is a fresh install. A page error or console warning fails the test. */
export const test = base.extend<{ app: PreviewDriver }>({
  app: async ({ page }, use) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()))
        problems.push(message.text());
    });
    const app = new PreviewDriver(page);
    await app.launchApp();
    await use(app);
    expect(problems).toEqual([]);
  },
});

export async function expectFileText(
  app: PreviewDriver,
  fileName: string,
  expectedText: string,
) {
  await expect(async () =>
    expect((await app.readFile(fileName)).toString()).toBe(expectedText),
  ).toPass({ timeout: 20_000 });
}
