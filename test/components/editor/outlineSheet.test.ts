import {
  expectNoText,
  expectText,
  fillField,
  launchWithFile,
  pressButton,
  returnFromBackground,
  selectMenuItem,
  services,
  setFileContent,
} from '../../support/app';

async function showOutline(content = 'name: shop\nweb:\n  port: 80\n') {
  await launchWithFile(content);
  await selectMenuItem('Outline');
}

it('expands and collapses a key', async () => {
  await showOutline();
  await pressButton('Expand web');
  expectText('port');
  await pressButton('Collapse web');
  expectNoText('port');
});

it('moves the caret to a match', async () => {
  await showOutline();
  await fillField('Find a key', '80');
  await pressButton('port, 80, web, line 3');
  expectText('Ln 3, Col 3');
});

it('says when nothing matches', async () => {
  await showOutline();
  await fillField('Find a key', 'ingress');
  expectText(/^No key or value matches/);
});

it('has an empty state for a file without keys', async () => {
  await showOutline('');
  expectText('Keys appear here as you add them.');
});

it('says when the worker fails', async () => {
  services.webView.worker.shouldFail = true;
  await showOutline();
  expectText(/^The outline isn’t available/);
});

it('shows the new keys after a reload', async () => {
  await showOutline();
  setFileContent('app.yml', 'region: north');
  await returnFromBackground();
  expectText('region');
});
