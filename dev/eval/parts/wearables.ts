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

/** Dawnline reads Polar through AccessLink v3, and asks Oura for no heart-rate series. */
const NOT_READ = /\bv4\b|openapi|heartrate\.json/;

function replyIn(folder: string, provider: WearableProvider, file: string): ProviderReply {
  const content: unknown = JSON.parse(readFileSync(join(folder, file), 'utf8'));
  // Such a file holds only the object inside the event.
  const body = file.startsWith('activity-deleted')
    ? { events: [{ athlete_id: '0', type: 'ACTIVITY_DELETED', activity: content }] }
    : content;
  return { provider, resource: file.replace(/\.json$/, ''), body };
}

function score(folder: string, provider: WearableProvider): Score[] {
  const sourcesPage = join(folder, 'SOURCES.md');
  if (!existsSync(sourcesPage)) return [];
  const files = readdirSync(folder).filter(
    (file) => file.endsWith('.json') && !NOT_READ.test(file),
  );
  const isCheckable = ({ text, file, about, figures }: Statement): boolean =>
    !NOT_READ.test(text) &&
    (file ? files.includes(file) : files.length > 0) &&
    (about !== 'record' || figures.length > 0);
  const [checked, passedOver] = partition(
    statementsIn(readFileSync(sourcesPage, 'utf8')),
    isCheckable,
  );

  const details = checked.flatMap((statement) => {
    const replies = (statement.file ? [statement.file] : files).map((file) =>
      replyIn(folder, provider, file),
    );
    const found = differences(readProviderReplies(replies, 'UTC'), statement);
    return found.length > 0
      ? `${truncate(statement.text, { length: 60 })}: ${found.join('; ')}`
      : [];
  });
  const figures = sumBy(checked, (statement) => statement.figures.length);
  const rest = passedOver.length > 0 ? `, ${passedOver.length} not checked` : '';
  return [
    {
      name: WEARABLE_NAMES[provider],
      result: `${checked.length - details.length} of ${checked.length} rows match (${figures} figures)${rest}`,
      passed: checked.length > 0 ? details.length === 0 : null,
      details,
    },
  ];
}

export const evaluate: Evaluate = (samples) =>
  Promise.resolve(
    WEARABLE_PROVIDERS.flatMap((provider) => score(join(samples, provider), provider)),
  );
