import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

const sourcePathspecs = [
  'client',
  'common',
  'dev',
  'package-lock.json',
  ':!client/tests',
  ':!*.test.*',
  ':!dev/preview/scenes',
  ':!dev/preview/screenshots',
];

async function hashSources(repositoryDirectory: string): Promise<string> {
  const { stdout } = await runCommand(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...sourcePathspecs],
    { cwd: repositoryDirectory },
  );
  const paths = stdout
    .trim()
    .split('\n')
    .sort()
    .map((path) => join(repositoryDirectory, path));
  const hash = createHash('sha256');
  for (const path of paths.filter(existsSync)) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/** Exports the web bundle unless its sources are unchanged. Returns the bundle's directory. */
export async function exportPreview(repositoryDirectory: string): Promise<string> {
  const previewDirectory = join(repositoryDirectory, 'dev/preview');
  const bundleDirectory = join(previewDirectory, 'dist');
  const stampPath = join(bundleDirectory, `${await hashSources(repositoryDirectory)}.stamp`);

  if (!existsSync(stampPath)) {
    await runCommand('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: previewDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    writeFileSync(stampPath, '');
  }
  return bundleDirectory;
}
