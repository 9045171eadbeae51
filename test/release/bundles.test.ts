import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT, expo } from '../support/expo-cli';

const APP = join(ROOT, 'app');
const read = (path: string) => readFile(join(APP, 'dist', path), 'utf8');

// Hermes 250829098.0.17 lacks these. Chromium has them, so no other test would fail.
const MISSING_BUILTINS = /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bArray\.fromAsync\(/;
const MISSING_INTL =
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w|\.formatRange\(/;

beforeAll(async () => {
  // No bytecode, since the Hermes compiler has no build for Linux on Arm.
  const flags = ['--source-maps', '--no-minify', '--no-bytecode'];
  await expo(APP, ['export', ...flags, '--max-workers', String(availableParallelism())]);
});

describe.each([
  ['ios', ['react-native-healthkit/', 'expo-widgets/', 'react-native-watch-connectivity/']],
  ['android', ['react-native-health-connect/', 'react-native-android-widget/']],
])('the %s bundle', (platform, nativeModules) => {
  let sources: string[];
  let sourcesContent: string[];
  const findSources = (pattern: RegExp) =>
    sources.filter((_, index) => pattern.test(sourcesContent[index]!));

  beforeAll(async () => {
    const { bundle } = JSON.parse(await read('metadata.json')).fileMetadata[platform];
    ({ sources, sourcesContent } = JSON.parse(await read(`${bundle}.map`)));
  });

  test('holds the production entry and the real native modules', () => {
    expect(sources).toContain('/app/index.ts');
    for (const name of [...nativeModules, 'expo-secure-store/', 'expo-sqlite/']) {
      expect(sources).toContainEqual(expect.stringContaining(name));
    }
  });

  test('holds nothing from dev/, the tests or the server', () => {
    const foreign = /^\/(dev|test|bench|server)\/|\.test\.|\/(msw|idb-keyval|react-native-web)\//;
    expect(sources.filter((source) => foreign.test(source))).toEqual([]);
  });

  test('calls no builtin that Hermes lacks', () => {
    expect(findSources(MISSING_BUILTINS)).toEqual([]);
  });

  // Without Intl.PluralRules, i18next selects "one" for 1 and "other" otherwise, as English does.
  test('uses the Intl APIs that Hermes lacks only in i18next', () => {
    expect(findSources(MISSING_INTL)).toEqual([expect.stringContaining('/i18next/')]);
  });
});

test.each(['', 'http://api.dawnline.test'])('a build refuses the API address "%s"', async (url) => {
  await expect(expo(APP, ['config'], { API_URL: url })).rejects.toThrow('API_URL');
});
