import { expect, expectFileText, test } from './fixtures';

function generateDeployment(index: number) {
  return `apiVersion: apps/v1
kind: Deployment
metadata:
  name: service-${index}
spec:
  template:
    spec:
      containers:
      - name: ${index === 40 ? 'billing' : 'web'}
        image: shop:1.${index}.0
`;
}

function generateProxyConfig() {
  const proxies = Array.from(
    { length: 1500 },
    (_, index) =>
      `  - name: node-${index}\n    type: ss\n    port: ${8000 + index}\n`,
  );
  const groups = ['Direct', 'Streaming', 'Games'].map(
    name => `  - name: ${name}\n    type: select\n`,
  );
  const rules = Array.from(
    { length: 2500 },
    (_, index) => `  - DOMAIN,host-${index}.example,Streaming\n`,
  );
  return [
    'proxies:\n',
    ...proxies,
    'proxy-groups:\n',
    ...groups,
    'rules:\n',
    ...rules,
  ].join('');
}

test('changes one image tag in a manifest of 54 documents', async ({
  app,
  page,
}) => {
  const manifest = Array.from({ length: 54 }, (_, index) =>
    generateDeployment(index),
  ).join('---\n');
  await app.openFile('bundle.yaml', manifest);
  await app.selectMenuItem('Outline');
  await app.getField('Find a key').fill('billing image');
  await app.pressButton(/^image, shop:1\.40\.0/);
  await expect(app.getButton(/containers › billing › image$/)).toBeVisible();
  await expect(app.editor).toBeFocused();
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('7');
  await app.saveFile();
  await expectFileText(
    app,
    'bundle.yaml',
    manifest.replace('1.40.0', '1.40.7'),
  );
});

test('pastes an automation and indents it with the key row', async ({
  app,
  page,
}) => {
  await app.openFile('configuration.yaml', 'automation:\n  - alias: Porch\n');
  await app.editor.click();
  await app.pasteText('- alias: Hall\n  actions:\n    - delay: 5');
  for (const key of ['Shift+ArrowUp', 'Shift+ArrowUp'])
    await page.keyboard.press(key);
  await app.pressButton('Indent');
  await expect(app.editor).toBeFocused();
  await app.saveFile();
  await expectFileText(
    app,
    'configuration.yaml',
    'automation:\n  - alias: Porch\n  - alias: Hall\n    actions:\n      - delay: 5',
  );
});

test('finds one group in a proxy config of 7,000 lines', async ({ app }) => {
  await app.openFile('proxy.yaml', generateProxyConfig());
  await app.pressButton('proxies');
  await app.getField('Find a key').fill('streaming');
  await app.pressButton(/^Streaming, 2 keys, proxy-groups/);
  await expect(app.getLine('name: Streaming')).toBeInViewport();
  await expect(app.getButton(/^Ln 4505,/)).toBeVisible();
});

test('reviews the changes, reverts one and saves the other', async ({
  app,
}) => {
  const original = (await app.readFile('deploy.yml')).toString();
  await app.openFile('deploy.yml');
  await app.typeAtLineEnd('tier', ' ');
  await app.typeAtLineEnd('replicas', '0');
  await app.selectMenuItem('Review changes');
  const sheet = app.getDialog('Review changes');
  await expect(sheet.getByText('tier: web·')).toBeVisible();
  await expect(sheet.getByText('spec › replicas')).toBeVisible();
  await app.getButton('Revert').first().click();
  await app.saveFile();
  await expectFileText(
    app,
    'deploy.yml',
    original.replace('replicas: 3', 'replicas: 30'),
  );
});

test('scrolls the outline of a large map to its last key', async ({
  app,
  page,
}) => {
  await app.openFile(
    'map.yaml',
    Array.from({ length: 5000 }, (_, index) => `key${index}: 1\n`).join(''),
  );
  await app.selectMenuItem('Outline');
  await app.getButton(/^key3,/).hover();
  await page.mouse.wheel(0, 300_000);
  await app.pressButton(/^key4999,/);
  await expect(app.getButton('Ln 5000, Col 1')).toBeVisible();
});

test('opens the outline at the key of the caret', async ({ app }) => {
  await app.openFile(
    'map.yaml',
    Array.from({ length: 5000 }, (_, index) => `key${index}: 1\n`).join(''),
  );
  await app.goToLine(3001);
  await app.pressButton('key3000');
  await expect(app.getButton(/^key3000,/)).toBeInViewport();
});

test('replaces the whole text after Select all', async ({ app, page }) => {
  await app.openFile('deploy.yml');
  await app.selectMenuItem('Select all');
  await expect(app.getButton('Ln 28, Col 1')).toBeVisible();
  await page.keyboard.type('a: 1');
  await app.saveFile();
  await expectFileText(app, 'deploy.yml', 'a: 1');
});

test('removes a recent entry with a swipe, without opening it', async ({
  app,
  page,
}) => {
  await app.openFile('deploy.yml');
  await app.pressButton('Back');
  await app.dragSideways(app.getRecentRow('deploy.yml'), -160);
  await page.mouse.up();
  await expect(page.getByText('No recent files.')).toBeVisible();
});
