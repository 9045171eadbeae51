import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

export type CsvRow = Partial<Record<string, string>>;

/** No rows for a file that is absent. */
export function csvRows(path: string): CsvRow[] {
  if (!existsSync(path)) return [];
  return parse<CsvRow>(readFileSync(path), { columns: true, bom: true, skip_empty_lines: true });
}

/** No rows for a file that is absent. */
export function jsonLines<Row>(path: string): Row[] {
  if (!existsSync(path)) return [];
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => JSON.parse(line) as Row);
}
