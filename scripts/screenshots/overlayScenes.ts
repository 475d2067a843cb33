import type { PreviewDriver } from '../preview/PreviewDriver';
import { editSample, openSample } from './editorScenes';
import { SCREEN_LAYOUTS, TYPING_LAYOUTS, type Scene } from './scene';

async function validateFile(
  app: PreviewDriver,
  fileName: string,
  content?: string,
): Promise<void> {
  await app.openFile(fileName, content);
  await app.pressButton('Validate');
  await app.getButton(/^(Done|Go to)/).waitFor();
}

async function editAndPress(
  app: PreviewDriver,
  buttonName: string,
  typedText?: string,
): Promise<void> {
  await editSample(app, typedText);
  await app.pressButton(buttonName);
  await app.page.getByRole('dialog').waitFor();
}

async function showOutline(app: PreviewDriver, filter: string): Promise<void> {
  await openSample(app);
  await app.moveToLineEnd('replicas');
  await app.pressButton('spec › replicas');
  if (filter) await app.getField('Find a key').fill(filter);
}

export const overlayScenes: Scene[] = [
  {
    name: 'validation-valid',
    runSteps: app => validateFile(app, 'deploy.yml'),
  },
  {
    name: 'validation-error',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => editAndPress(app, 'Validate', '\nreplicas: 5'),
  },
  {
    name: 'validation-fix',
    runSteps: app => editAndPress(app, 'Validate', '\n minReadySeconds: 5'),
  },
  {
    name: 'validation-errors',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => validateFile(app, 'config.yml'),
  },
  {
    name: 'validation-warnings',
    runSteps: app =>
      validateFile(
        app,
        'site.yml',
        'country: NO\nversion: 3.10\nquiet_after: 21:45\n',
      ),
  },
  {
    name: 'validation-unchecked',
    runSteps: app => validateFile(app, 'nested.yml', '- '.repeat(300)),
  },
  {
    name: 'go-to-line',
    layouts: TYPING_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await openSample(app);
      await app.selectMenuItem('Go to line');
    },
  },
  {
    name: 'go-to-line-error',
    async runSteps(app: PreviewDriver): Promise<void> {
      await openSample(app);
      await app.goToLine(60);
    },
  },
  {
    name: 'save-guard',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => editAndPress(app, 'Save', '\nreplicas: 5'),
  },
  { name: 'save-unsaved-changes', runSteps: app => editAndPress(app, 'Back') },
  {
    name: 'save-failure',
    query: '?writeError=NO_SPACE',
    runSteps: app => editAndPress(app, 'Save'),
  },
  {
    name: 'save-changed-outside',
    layouts: SCREEN_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.writeFile('deploy.yml', 'kind: Service\n');
      await app.pressButton('Save');
    },
  },
  {
    name: 'save-file-deleted',
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.deleteFile('deploy.yml');
      await app.pressButton('Save');
    },
  },
  {
    name: 'outline',
    layouts: SCREEN_LAYOUTS,
    runSteps: app => showOutline(app, ''),
  },
  {
    name: 'outline-matches',
    layouts: ['phone', 'keyboard'],
    runSteps: app => showOutline(app, 'port'),
  },
  { name: 'outline-no-matches', runSteps: app => showOutline(app, 'ingress') },
  {
    name: 'review',
    layouts: SCREEN_LAYOUTS,
    async runSteps(app: PreviewDriver): Promise<void> {
      await editSample(app);
      await app.typeAtLineEnd('containerPort', '80');
      await app.selectMenuItem('Review changes');
    },
  },
  {
    name: 'review-no-changes',
    async runSteps(app: PreviewDriver): Promise<void> {
      await openSample(app);
      await app.selectMenuItem('Review changes');
    },
  },
];
