import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import { MINUTE_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import type { Chance } from './chance';

/** Whole-minute cycles that fill the span, with deep sleep early and REM late. */
export function demoStages({ start, end }: Span, chance: Chance): StageSpan[] {
  const stages: StageSpan[] = [];
  const wakesAt = end - Math.round(chance.between(3, 9)) * MINUTE_MS;
  let at = start;
  const add = (stage: SleepStage, usualMinutes: number): void => {
    const minutes = Math.round(usualMinutes * chance.between(0.7, 1.3));
    const until = Math.min(wakesAt, at + minutes * MINUTE_MS);
    if (until <= at) return;
    stages.push({ stage, start: at, end: until });
    at = until;
  };
  add('awake', 10);
  for (let cycle = 0; at < wakesAt; cycle++) {
    add('light', 22 + 5 * cycle);
    add('deep', 42 - 13 * cycle);
    add('light', 20);
    add('rem', 12 + 6 * cycle);
    if (chance.happens(0.55)) add('awake', 5);
  }
  return [...stages, { stage: 'awake', start: wakesAt, end }];
}
