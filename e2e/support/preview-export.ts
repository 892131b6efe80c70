import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const HASH_PATH = path.join(EXPORT_DIRECTORY, 'source-hash');

function listFiles(directory: string, options: { recursive: boolean }): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { ...options, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function hashSources(): string {
  const filePaths = [
    ...listFiles('src', { recursive: true }),
    ...listFiles('assets', { recursive: true }),
    ...listFiles('dev/preview', { recursive: false }),
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
  ];
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Exports the browser preview, unless the last export was made from the same sources. */
export function exportPreview() {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--max-workers', '2'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(HASH_PATH, sourceHash);
}
