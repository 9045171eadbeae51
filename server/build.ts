import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/api.ts', 'src/worker.ts', 'src/operator.ts'],
  outdir: 'dist',
  entryNames: '[name]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // Our own TypeScript is compiled in. Packages are loaded from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@dawnline/')),
  logLevel: 'info',
});
