import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a command of the React Native CLI. Its output appears only in the error of a failure. */
export function runReactNativeCli(
  command: string,
  options: Record<string, string>,
): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    { encoding: 'utf8', stdio: 'pipe' },
  );
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'yamloft-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
