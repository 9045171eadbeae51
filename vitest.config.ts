import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    setupFiles: ['test/support/seed-properties.ts'],
    // More would outgrow PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    // Loading the server afresh for each file would double the run.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          // Jest takes the .test.tsx files, which need React Native.
          include: ['{core,server,app,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/release/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
