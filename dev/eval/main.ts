import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Evaluate, Score } from './score';

const partsFolder = new URL('parts/', import.meta.url);
const parts = readdirSync(partsFolder).map((file) => file.replace(/\.ts$/, ''));
const [folder, ...chosen] = process.argv.slice(2);

if (!folder || !existsSync(folder) || chosen.some((part) => !parts.includes(part))) {
  console.error(`Usage: npm run eval -- FOLDER [${parts.join(' | ')}]. The folder must exist.`);
  process.exit(2);
}

function verdictOf({ passed }: Score): string {
  if (passed === null) return '    ';
  return passed ? 'ok  ' : 'FAIL';
}

for (const part of chosen.length > 0 ? chosen : parts) {
  const { evaluate } = (await import(`${partsFolder.href}${part}.ts`)) as { evaluate: Evaluate };
  const scores = await evaluate(resolve(folder));
  console.log(scores.length > 0 ? part : `${part}: no data, skipped`);
  for (const score of scores) {
    console.log(`  ${verdictOf(score)} ${score.name}: ${score.result}`);
    for (const detail of score.details ?? []) console.log(`         ${detail}`);
    if (score.passed === false) process.exitCode = 1;
  }
}
