import { sleepStageSchema, type SleepStage, type StageSpan } from '@dawnline/core/records/sleep';
import { isTimed, stageDetailOf, type Sleep } from '@dawnline/core/sleep/detail';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { format } from '@/i18n/format';
import type { Tick } from '@/ui/charts/axes';
import type { Scrub } from '@/ui/charts/scrubber';
import { dotted } from '../origins/origin-labels';
import { axisInstants, sleepClock } from './sleep-clock';

export interface Timeline extends Span {
  /** Bedtime to wake time, in words. */
  hours: string;
  spans: readonly StageSpan[];
  /** From top to bottom. */
  lanes: { stage: SleepStage; name: string }[];
  times: Tick[];
  scrub: Scrub;
  /** The stretch under the cursor. */
  chosen?: { name: string; minutes: number; times: string; brief: string };
}

/** A sleep's stages, ready to draw and scrub. Null where it has no timeline. */
export function useTimeline(sleep: Sleep | undefined): Timeline | null {
  const { t } = useTranslation();
  const { timeZone } = useServices();
  const [index, onChange] = useState<number | null>(null);
  if (!sleep?.stages?.length || !isTimed(sleep)) return null;

  const spans = sleep.stages;
  const clock = sleepClock(sleep, timeZone());
  const isStaged = stageDetailOf(sleep) !== 'none';
  const nameOf = (stage: SleepStage): string =>
    stage === 'unstaged' && !isStaged ? t('sleep.asleepLane') : t(`stages.${stage}`);
  const hasLane = (stage: SleepStage): boolean =>
    (isStaged && stage !== 'unstaged') || spans.some((span) => span.stage === stage);

  const describe = (span: StageSpan): Timeline['chosen'] => {
    const [name, times] = [nameOf(span.stage), format.timeSpan(span, clock.offsetAt)];
    return { name, times, minutes: lengthOf(span) / MINUTE_MS, brief: dotted(name, times) };
  };
  const span = spans[index ?? -1];
  const chosen = span && describe(span);

  return {
    start: sleep.start,
    end: sleep.end,
    hours: format.timeSpan(sleep, clock.offsetAt),
    spans,
    lanes: sleepStageSchema.options
      .filter(hasLane)
      .map((stage) => ({ stage, name: nameOf(stage) })),
    times: axisInstants(sleep, clock).map((value) => ({
      value,
      label: format.timeAt(value, clock.offsetAt(value)),
    })),
    scrub: {
      stops: spans.map(({ start, end }) => ({ from: start, to: end })),
      index,
      onChange,
      readOut: chosen && dotted(chosen.brief, format.duration(chosen.minutes)),
    },
    chosen,
  };
}
