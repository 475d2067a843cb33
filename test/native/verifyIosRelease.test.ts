import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SAMPLE_APP_JSON = JSON.stringify({
  ios_app_id: 'ca-app-pub-3940256099942544~1458002511',
});
const RELEASE_APP_JSON = JSON.stringify({ ios_app_id: 'ca-app-pub-1~2' });
const EXAMPLE_ENV = readFileSync('.env.example', 'utf8');

function runBuildPhase(configuration: string, files: Record<string, string>) {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'yamloft-'));
  const iosDirectory = join(projectDirectory, 'ios');
  mkdirSync(iosDirectory);
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(projectDirectory, name), text);
  }
  const { status, stderr } = spawnSync('ios/verify-release.sh', {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      SRCROOT: iosDirectory,
    },
  });
  rmSync(projectDirectory, { recursive: true });
  return { status, stderr };
}

test('a debug build accepts the sample IDs', () => {
  expect(
    runBuildPhase('Debug', {
      'app.json': SAMPLE_APP_JSON,
      '.env': EXAMPLE_ENV,
    }),
  ).toEqual({ status: 0, stderr: '' });
});

test('a release build rejects the sample app ID', () => {
  expect(runBuildPhase('Release', { 'app.json': SAMPLE_APP_JSON })).toEqual({
    status: 1,
    stderr: expect.stringContaining('ios_app_id'),
  });
});

test('a release build rejects the test ad units', () => {
  expect(
    runBuildPhase('Release', {
      'app.json': RELEASE_APP_JSON,
      '.env': EXAMPLE_ENV,
    }),
  ).toEqual({ status: 1, stderr: expect.stringContaining('.env') });
});

test('a release build ignores comments and Android ad units', () => {
  const env = EXAMPLE_ENV.replaceAll('IOS_', '# IOS_');
  expect(
    runBuildPhase('Release', { 'app.json': RELEASE_APP_JSON, '.env': env }),
  ).toEqual({ status: 0, stderr: '' });
});

test('a release build needs no .env', () => {
  expect(runBuildPhase('Release', { 'app.json': RELEASE_APP_JSON })).toEqual({
    status: 0,
    stderr: '',
  });
});
