import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../support/expo-cli';

const AUTOLINKING_CLI = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const WATCH_LIBRARY = 'react-native-watch-connectivity';
const PROJECTS = ['app', 'dev'];

/** Runs the command from which Gradle and CocoaPods get the libraries to compile. */
async function listLinkedLibraries(project: string, platform: 'ios' | 'android') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_CLI, 'react-native-config', '--platform', platform, '--json'],
    { cwd: join(ROOT, project) },
  );
  return Object.keys(JSON.parse(stdout).dependencies);
}

test.each(PROJECTS)('%s/ links the watch library on iOS', async (project) => {
  expect(await listLinkedLibraries(project, 'ios')).toContain(WATCH_LIBRARY);
});

// Its Kotlin module implements none of its TurboModule spec, which fails the Gradle build.
test.each(PROJECTS)('%s/ does not link the watch library on Android', async (project) => {
  const libraries = await listLinkedLibraries(project, 'android');
  expect(libraries).toContain('react-native-health-connect');
  expect(libraries).not.toContain(WATCH_LIBRARY);
});
