import type { ChatMessage, ModelRequest } from '@dawnline/core/records/assistant';
import { makerOf } from '@dawnline/core/sources/makers';
import { originName } from '@dawnline/core/sources/origin-name';
import type { Provider } from '@dawnline/core/sources/providers';
import type { Series } from '@dawnline/core/vitals/series';
import uniqBy from 'lodash/uniqBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { METRICS } from './data/metrics';
import { isAnyWithheld } from './data/origins';
import type { Source } from './data/readings';
import type { UserData } from './data/user-data';
import type { Finding } from './facts/finding';
import { fitsContext, type Model } from './model/client';
import { wordWithModel } from './model/writer';
import { toMarkdown } from './wording/markdown';

/** What the operator has set up. */
export interface Assistant {
  model: Model | null;
  withheldSources: readonly Provider[];
}

/** The assistant as one reply may use it, with a record of all that the model was shown. */
interface Consultation extends Assistant {
  shown: ModelRequest[];
}

/** The only way to the model: it is closed until the user has agreed. */
export function consult({ model, withheldSources }: Assistant, data: UserData): Consultation {
  const shown: ModelRequest[] = [];
  if (!model || data.settings.aiConsentAt === null) return { model: null, withheldSources, shown };
  const recording: Model = async (request, schema) => {
    if (!fitsContext(request)) return { failure: 'invalid' };
    shown.push(request);
    return model(request, schema);
  };
  return { model: recording, withheldSources, shown };
}

function seriesNote(series: Series): string {
  const name = series.measure === 'restingHr' ? 'Resting heart rate' : 'HRV';
  const measure = series.measure === 'sdnn' ? ' (SDNN)' : '';
  return `${name}${measure} is from ${originName(series)}${series.waking ? ', on waking' : ''}.`;
}

/** Names each series used. Garmin's terms ask for a credit wherever its data is used. */
function creditNotes(sources: Source[]): string[] {
  const notes = [...new Set(sources.flatMap(({ series }) => (series ? seriesNote(series) : [])))];
  const usesGarmin = sources.some(({ origins }) => origins.some((o) => makerOf(o) === 'garmin'));
  const isCredited = sources.some(({ series }) => series && makerOf(series) === 'garmin');
  return usesGarmin && !isCredited ? [...notes, 'Derived in part from Garmin data.'] : notes;
}

function sourceLabel({ metric, habit, from, to }: Source): string {
  const name = metric === 'habit' || metric === 'workouts' ? metric : METRICS[metric].name;
  return `${habit?.name ?? upperFirst(name)} · ${from === to ? to : `${from} to ${to}`}`;
}

export type Reply = Pick<
  ChatMessage,
  'text' | 'sourcesUsed' | 'chips' | 'chart' | 'wordedByAi' | 'shown'
> &
  Pick<Finding, 'outcome'>;

/** Puts a finding into words: the model's if it may see the facts and keeps to them, else ours. */
export async function replyWith(
  found: Finding,
  data: UserData,
  { model, withheldSources, shown }: Consultation,
): Promise<Reply> {
  const { outcome, facts, notes, sources, chart } = found;
  const origins = sources.flatMap((source) => source.origins);
  const mayWord = model && outcome === 'answered' && !isAnyWithheld(origins, data, withheldSources);
  const sentences = mayWord ? await wordWithModel(model, facts) : null;
  const distinct = uniqBy(sources, sourceLabel);
  return {
    outcome,
    text: toMarkdown({
      ...found,
      facts: sentences ?? facts,
      notes: [...notes, ...creditNotes(sources)],
    }),
    sourcesUsed: distinct.map(sourceLabel),
    chips: distinct.map(({ metric, habit, from, to }) => ({ metric, habit, from, to })),
    chart,
    wordedByAi: sentences !== null,
    shown,
  };
}
