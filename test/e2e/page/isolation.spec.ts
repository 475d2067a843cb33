import { expect } from '@playwright/test';
import { PAGE_URL, test } from './pageHost';

const ROUTED_URL = `${PAGE_URL}routed`;

// Chromium logs each request that it blocks.
test.use({ expectedErrorPattern: /Content Security Policy/ });

/** Answers `ROUTED_URL` inside Playwright, and returns the requests that reach it. */
async function recordRequests(page) {
  const requests = [];
  await page.route(ROUTED_URL, route => {
    requests.push(route.request().resourceType());
    return route.fulfill({ body: '' });
  });
  return requests;
}

test('shows markup and template syntax as text', async ({ host }) => {
  const lines = ['a: </script><img src=x>', 'b: `${c}` <!-- &amp;'];
  await host.loadDocument(lines.join('\n'));
  await expect(host.lines).toHaveText(lines);
});

test('keeps U+2028 when the text beside it is edited', async ({
  host,
  page,
}) => {
  await host.editDocument('a: b\u2028');
  await page.keyboard.type('c');
  expect(await host.getReportedText()).toBe('a: b\u2028c');
});

test('blocks requests from scripts and elements', async ({ host, page }) => {
  await host.loadDocument('a: 1');
  const requests = await recordRequests(page);
  await page.evaluate(url => {
    window.blockedDirectives = [];
    document.addEventListener('securitypolicyviolation', event =>
      window.blockedDirectives.push(event.effectiveDirective),
    );
    fetch(url).catch(() => undefined);
    for (const tagName of ['iframe', 'img', 'script']) {
      document.body.append(
        Object.assign(document.createElement(tagName), { src: url }),
      );
    }
  }, ROUTED_URL);
  await expect
    .poll(() => page.evaluate(() => window.blockedDirectives.sort()))
    .toEqual(['connect-src', 'frame-src', 'img-src', 'script-src-elem']);
  expect(requests).toEqual([]);
});

test('cancels a navigation', async ({ host, page }) => {
  await host.loadDocument('a: 1');
  const requests = await recordRequests(page);
  const errorName = await page.evaluate(
    url => navigation.navigate(url).committed.catch(error => error.name),
    ROUTED_URL,
  );
  expect(errorName).toBe('AbortError');
  expect(requests).toEqual([]);
});
