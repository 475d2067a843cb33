import type { PreviewDriver } from '../preview/PreviewDriver';
import { SCREEN_LAYOUTS, TYPING_LAYOUTS, type Scene } from './scene';

export async function openSample(app: PreviewDriver): Promise<void> {
  await app.openFile('deploy.yml');
  await app.getButton('Valid').waitFor();
}

export async function editSample(
  app: PreviewDriver,
  typedText = '0',
): Promise<void> {
  await openSample(app);
  await app.typeAtLineEnd('replicas', typedText);
}

async function searchSample(
  app: PreviewDriver,
  query: string,
  replacement = '',
): Promise<void> {
  await openSample(app);
  await app.pressButton('Search');
  await app.getField('Replace text').fill(replacement);
  await app.getField('Find text').fill(query);
}

function createSettingsScene(name: string, settings: object): Scene {
  return {
    name,
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.storeValue('settings', settings);
      await app.launchApp();
      await app.openFile('automations.yaml');
    },
  };
}

export const editorScenes: Scene[] = [
  {
    name: 'editor-loading',
    query: '?page=stall',
    runSteps: app => app.pickFile('deploy.yml'),
  },
  {
    name: 'editor-failed',
    query: '?page=terminate',
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.pickFile('deploy.yml');
      await app.getButton('Retry').waitFor();
    },
  },
  {
    name: 'editor-untitled',
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.pressButton('New file');
      await app.editor.waitFor();
    },
  },
  {
    name: 'editor-clean',
    layouts: SCREEN_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await openSample(app);
      await app.moveToLineEnd('image');
      await app.pressButton('Hide keyboard');
    },
  },
  { name: 'editor-typing', layouts: TYPING_LAYOUTS, runSteps: editSample },
  {
    name: 'editor-errors',
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.openFile('config.yml');
      await app.getButton(/^Error at line/).waitFor();
    },
  },
  {
    name: 'editor-checking',
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.openFile(
        'inventory-of-every-warehouse.yaml',
        '- {sku: A1, count: 4}\n'.repeat(90_000),
      );
      await app.getButton('Checking…').waitFor();
    },
  },
  {
    name: 'editor-saving',
    query: '?delay=2000',
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.pressButton('Save');
    },
  },
  {
    name: 'editor-saved',
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.saveFile();
    },
  },
  {
    name: 'editor-menu',
    layouts: SCREEN_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await openSample(app);
      await app.pressButton('More options');
    },
  },
  {
    name: 'editor-offline-banner',
    layouts: SCREEN_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.page.context().setOffline(true);
    },
  },
  createSettingsScene('editor-wrap', { lineWrap: true, fontSize: 18 }),
  createSettingsScene('editor-no-highlighting', { syntaxHighlight: false }),
  createSettingsScene('editor-10sp', { fontSize: 10 }),
  createSettingsScene('editor-28sp', { fontSize: 28 }),
  { name: 'search-empty', runSteps: app => searchSample(app, '') },
  {
    name: 'search-matches',
    layouts: TYPING_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await searchSample(app, '80', '8080');
      await app.page.getByText('1 of 3').waitFor();
      await app.pressButton('Next');
      await app.page.getByRole('checkbox', { name: 'Whole word' }).click();
    },
  },
  { name: 'search-no-matches', runSteps: app => searchSample(app, 'ingress') },
  {
    name: 'search-replaced',
    async runSteps(app: PreviewDriver): Promise<void> {
      await searchSample(app, '80', '8080');
      await app.pressButton('Replace all');
    },
  },
];
