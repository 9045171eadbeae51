import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { readCase } from './case';
import { replay } from './replay';

const [file] = process.argv.slice(2);

try {
  if (!file) throw new Error('Usage: npm run -s replay -- case.json');
  const given = readCase(JSON.parse(new TextDecoder().decode(await readFile(file))));
  console.log(JSON.stringify(await replay(given), null, 2));
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
}
