// Exports the iOS and Android bundles, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\/|^\/?src\/.*\.test\./;

function exportBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompile = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = ['--source-maps', ...(canCompile ? [] : ['--no-bytecode'])];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...flags, ...platformFlags], {
    env: { SIDEOUT_API_URL: 'https://sideout.example', EXPO_OFFLINE: '1', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findBundlePath(platform: string): string {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} holds no bundle`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string) {
  const bundlePath = findBundlePath(platform);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  if (!sources.some((source) => /^\/?src\/create-app\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map has no paths relative to the project root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
