import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import { readProviderReplies, type ProviderReply } from '../../replay/provider-replies';
import type { Evaluate, Score } from '../score';
import { differences } from '../wearables/differences';
import { statementsIn, type Statement } from '../wearables/stated-values';

/** Payloads that the server never requests. `pattern` matches their file names and their rows. */
const OUT_OF_SCOPE: Partial<Record<WearableProvider, { pattern: RegExp; reason: string }>> = {
  polar: { pattern: /\bv4\b/, reason: 'the server reads AccessLink v3' },
  oura: { pattern: /\bheartrate\.json/, reason: 'no record type holds daytime heart rate' },
};

function replyIn(folder: string, provider: WearableProvider, file: string): ProviderReply {
  const content: unknown = JSON.parse(readFileSync(join(folder, file), 'utf8'));
  // Such a file holds only the object inside the event.
  const body = file.startsWith('activity-deleted')
    ? { events: [{ athlete_id: '0', type: 'ACTIVITY_DELETED', activity: content }] }
    : content;
  return { provider, resource: file.replace(/\.json$/, ''), body };
}

function describeRow({ text }: Statement, note: string): string {
  return `${truncate(text, { length: 60 })}: ${note}`;
}

function scoreProvider(directory: string, provider: WearableProvider): Score[] {
  const sourcesPath = join(directory, 'SOURCES.md');
  if (!existsSync(sourcesPath)) return [];
  const exclusion = OUT_OF_SCOPE[provider];
  const isInScope = (text: string): boolean => !exclusion?.pattern.test(text);
  const files = readdirSync(directory).filter(
    (file) => file.endsWith('.json') && !file.includes('openapi') && isInScope(file),
  );
  const isCheckable = ({ file, about, figures }: Statement): boolean =>
    (file ? files.includes(file) : files.length > 0) && (about !== 'record' || figures.length > 0);
  const statements = statementsIn(readFileSync(sourcesPath, 'utf8'));
  const [inScope, outOfScope] = partition(statements, ({ text }) => isInScope(text));
  const [checked, unchecked] = partition(inScope, isCheckable);

  const mismatches = checked.flatMap((statement) => {
    const replies = (statement.file ? [statement.file] : files).map((file) =>
      replyIn(directory, provider, file),
    );
    const found = differences(readProviderReplies(replies, 'UTC'), statement);
    return found.length > 0 ? describeRow(statement, found.join('; ')) : [];
  });
  const figureCount = sumBy(checked, (statement) => statement.figures.length);
  return [
    {
      name: WEARABLE_NAMES[provider],
      result: `${checked.length - mismatches.length} of ${checked.length} rows match (${figureCount} figures)`,
      passed: checked.length > 0 ? mismatches.length === 0 : null,
      details: [
        ...mismatches,
        ...unchecked.map((row) => describeRow(row, 'not checked, no payload or no figure found')),
        ...outOfScope.map((row) => describeRow(row, `out of scope, ${exclusion?.reason}`)),
      ],
    },
  ];
}

export const evaluate: Evaluate = (samples) =>
  Promise.resolve(
    WEARABLE_PROVIDERS.flatMap((provider) => scoreProvider(join(samples, provider), provider)),
  );
