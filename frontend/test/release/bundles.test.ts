import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android', 'web'];
const SHIPPED_PATH_PATTERN = /^\/(core\/src\/|frontend\/(src\/|assets\/|index\.ts|global\.css))/;
const STAND_IN_PATTERN = /createFake|createMemoryBackend|drummer@example\.com/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'steady-set-release-'));
const bundles = {};

function readBundle(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const filePaths = readdirSync(directory).map((fileName) => path.join(directory, fileName));
  const isSourceMap = (filePath) => filePath.endsWith('.map');
  return {
    modulePaths: filePaths
      .filter(isSourceMap)
      .flatMap((filePath) => JSON.parse(readFileSync(filePath, 'utf8')).sources),
    code: filePaths
      .filter((filePath) => !isSourceMap(filePath))
      .map((filePath) => readFileSync(filePath, 'latin1'))
      .join(''),
  };
}

beforeAll(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs]);
  for (const platform of PLATFORMS) bundles[platform] = readBundle(platform);
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function findModules(platform, pattern) {
  return bundles[platform].modulePaths.filter((modulePath) => pattern.test(modulePath));
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('holds only shipped directories of the project', () => {
    const projectPaths = findModules(platform, /^\/(?!.*node_modules\/)/);
    expect(projectPaths).toContain('/frontend/src/App.tsx');
    expect(projectPaths.filter((modulePath) => !SHIPPED_PATH_PATTERN.test(modulePath))).toEqual([]);
  });

  test('holds no test file or test library', () => {
    expect(
      findModules(platform, /\.test\.tsx?$|node_modules\/(@testing-library|jest|vitest)/),
    ).toEqual([]);
  });

  test('holds no stand-in or test login', () => {
    expect(bundles[platform].code.includes('setlist-v1')).toBe(true);
    expect(bundles[platform].code.match(STAND_IN_PATTERN)?.[0]).toBeUndefined();
  });
});

test.each(['ios', 'android'])('the %s bundle holds no browser implementation', (platform) => {
  expect(findModules(platform, /^\/frontend\/src\/.*\.web\.tsx?$/)).toEqual([]);
});

test('the web bundle holds no native-only library', () => {
  expect(findModules('web', /react-native-audio-api|expo-key-event|expo-secure-store/)).toEqual([]);
});
