import { test as base, expect } from '@playwright/test';
import { PreviewDriver } from '../../../scripts/preview/PreviewDriver';
import { collectPageErrors } from '../collectPageErrors';

export { expect };

/** `app` is a fresh install. A page error or console warning fails the test. */
export const test = base.extend<{ app: PreviewDriver }>({
  app: async ({ page }, use) => {
    const errors = collectPageErrors(page);
    const app = new PreviewDriver(page);
    await app.launchApp();
    await use(app);
    expect(errors).toEqual([]);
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
