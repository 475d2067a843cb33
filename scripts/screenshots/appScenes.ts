import { MAX_FILE_SIZE } from '../../src/files/limits';
import type { PreviewDriver } from '../preview/PreviewDriver';
import { SCREEN_LAYOUTS, type Scene } from './scene';

const RECENT_PATHS = [
  'Documents/k8s/deploy.yml',
  'Download/compose.yaml',
  'Nextcloud/automations.yaml',
  'Documents/shop/api/openapi.yaml',
  'Server/plugins/Economy/config.yml',
];
const LONG_PATHS = [
  'Documents/customer-onboarding-service/production-eu-west-1/kustomization-with-horizontal-autoscaling.yaml',
  'ドキュメント/設定/ホームアシスタントの自動化.yaml',
  'مستندات/إعدادات الخادم.yml',
  'Документы/настройки 🏠.yml',
];

async function showRecentFiles(
  app: PreviewDriver,
  paths: string[],
): Promise<void> {
  const entries = paths.map((path, index) => ({
    uri: `file:///${encodeURI(path)}`,
    displayName: path.split('/').at(-1),
    lastOpenedAt: Date.now() - 120_000 - index ** 4 * 3_600_000,
  }));
  await app.storeValue('recent', entries);
  await app.page.reload();
  await app.getButton('Clear history').waitFor();
}

async function pickNewFile(
  app: PreviewDriver,
  fileName: string,
  content: string | Buffer,
): Promise<void> {
  await app.writeFile(fileName, content);
  await app.pickFile(fileName);
}

async function showAbout(app: PreviewDriver): Promise<void> {
  await app.selectTab('Settings');
  await app.pressButton('About');
}

export const appScenes: Scene[] = [
  { name: 'files-empty', layouts: SCREEN_LAYOUTS },
  {
    name: 'files',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => showRecentFiles(app, RECENT_PATHS),
  },
  {
    name: 'files-1-entry',
    runSteps: app => showRecentFiles(app, RECENT_PATHS.slice(0, 1)),
  },
  {
    name: 'files-20-entries',
    runSteps: app =>
      showRecentFiles(
        app,
        Array.from(
          { length: 20 },
          (_, index) => `Documents/hosts/node-${index + 1}.yaml`,
        ),
      ),
  },
  {
    name: 'files-long-names',
    runSteps: app => showRecentFiles(app, LONG_PATHS),
  },
  {
    name: 'files-row-swiped',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showRecentFiles(app, RECENT_PATHS);
      await app.dragSideways(app.getRecentRow('automations.yaml'), -124);
    },
  },
  {
    name: 'files-opening',
    query: '?delay=60000',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showRecentFiles(app, RECENT_PATHS);
      await app.getRecentRow('deploy.yml').click();
    },
  },
  {
    name: 'files-clear-history',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showRecentFiles(app, RECENT_PATHS);
      await app.pressButton('Clear history');
    },
  },
  {
    name: 'files-unavailable',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showRecentFiles(app, RECENT_PATHS);
      await app.getRecentRow('openapi.yaml').click();
    },
  },
  {
    name: 'files-other-extension',
    runSteps: app => pickNewFile(app, 'user-data.txt', 'a: 1\n'),
  },
  {
    name: 'files-too-large',
    runSteps: app =>
      pickNewFile(app, 'dump.yaml', '#'.repeat(MAX_FILE_SIZE + 1)),
  },
  {
    name: 'files-encoding',
    runSteps: app =>
      pickNewFile(app, 'legacy.yml', Buffer.from('é: 1', 'latin1')),
  },
  {
    name: 'settings',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => app.selectTab('Settings'),
  },
  {
    name: 'settings-clear-recent',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showRecentFiles(app, RECENT_PATHS);
      await app.selectTab('Settings');
      await app.pressButton('Clear recent files');
    },
  },
  { name: 'settings-about', layouts: SCREEN_LAYOUTS, runSteps: showAbout },
  {
    name: 'settings-notices',
    async runSteps(app: PreviewDriver): Promise<void> {
      await showAbout(app);
      await app.pressButton('Open-source notices');
      await app.getButton(/^@/).nth(2).click();
    },
  },
  {
    name: 'offline-gate',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => app.page.context().setOffline(true),
  },
  {
    name: 'offline-retrying',
    query: '?delay=60000',
    async runSteps(app: PreviewDriver): Promise<void> {
      await app.page.context().setOffline(true);
      await app.pressButton('Retry');
    },
  },
  {
    name: 'unexpected-error',
    query: '?page=throw',
    runSteps: app => app.pressButton('New file'),
  },
];
