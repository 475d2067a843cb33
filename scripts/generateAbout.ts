// Writes src/generated/about.ts: the app's version, and the licence of each production dependency.

import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

interface Lockfile {
  packages: Record<
    string,
    { dev?: boolean; devOptional?: boolean; license?: string }
  >;
}

function readLicenseFile(directory: string): string | undefined {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name),
  );
  // Joins hard-wrapped lines, which would wrap a second time on a phone.
  return (
    fileName &&
    readFileSync(join(directory, fileName), 'utf8')
      .trim()
      .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ')
  );
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  version: string;
};
const { packages } = JSON.parse(
  readFileSync('package-lock.json', 'utf8'),
) as Lockfile;

const licenseTexts = new Map<string, string>();
for (const [directory, { dev, devOptional, license }] of Object.entries(
  packages,
)) {
  if (directory === '' || dev || devOptional || !existsSync(directory))
    continue;
  licenseTexts.set(
    directory.replace(/^.*node_modules\//, ''),
    readLicenseFile(directory) ?? `Licensed under ${license}.`,
  );
}
const notices = [...licenseTexts]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
  .map(([packageName, licenseText]) => ({ packageName, licenseText }));

mkdirSync('src/generated', { recursive: true });
writeFileSync(
  'src/generated/about.ts',
  `export const appVersion: string = ${JSON.stringify(version)};\n` +
    `export const notices: { packageName: string; licenseText: string }[] = ${JSON.stringify(notices)};\n`,
);
