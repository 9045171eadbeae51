import { lastDays } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Condition, DataServices } from '@/data/data-services';
import type { HealthSource } from '@/health/source';
import { watchNights } from '../../health/nights';
import { healthStandIn } from '../../health/stand-in';
import { FIRST_SCENARIO, SCENARIO_KEY, type Scenario } from './scenario';

export type SystemScreen =
  | { name: 'request'; types: string[]; answer: (allowed: string[]) => void }
  | { name: 'settings' | 'play' };

export const scenario = createStore(persist(() => FIRST_SCENARIO, { name: SCENARIO_KEY }));

/** The system's screen that is in front of the app. */
export const systemScreen = createStore<{ shown: SystemScreen | null }>(() => ({ shown: null }));

export function browserHealthSource({
  now,
  timeZone,
  newId,
}: Pick<DataServices, 'now' | 'timeZone' | 'newId'>): HealthSource {
  const { store } = scenario.getState();
  const { source, contents } = healthStandIn(store, {
    state: scenario,
    now,
    showSheet: (types) =>
      new Promise((answer) => systemScreen.setState({ shown: { name: 'request', types, answer } })),
    open: (place) =>
      systemScreen.setState({ shown: { name: place === 'settings' ? 'settings' : 'play' } }),
  });

  function fill({ nights, file }: Scenario): void {
    const range = lastDays(nights, dateInZone(now(), timeZone()));
    contents.change(file?.contents ?? watchNights(store, range, timeZone(), now()), contents.ids());
  }

  // The log of changes ends with the page, and so must the cursors into it.
  contents.edition = newId();
  fill(scenario.getState());
  scenario.subscribe((next, last) => {
    if (next.store === store && (next.nights !== last.nights || next.file !== last.file))
      fill(next);
  });
  return source;
}

/** As on a phone, the app is in the background while the settings or the app store are open. */
export function behindSystemScreens(pageIsVisible: Condition): Condition {
  const isInFront = (): boolean => {
    const { shown } = systemScreen.getState();
    return pageIsVisible.getState() && (shown === null || shown.name === 'request');
  };
  const foreground = createStore(isInFront);
  for (const { subscribe } of [pageIsVisible, systemScreen])
    subscribe(() => foreground.setState(isInFront()));
  return foreground;
}
