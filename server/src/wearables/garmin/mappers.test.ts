import { mergeWorkouts } from '@dawnline/core/load/merge-workouts';
import { expect, it } from 'vitest';
import { contextWith, valuesIn } from '../../../../test/support/map-context';
import { mapActivities } from './activities';
import { mapSleeps } from './sleeps';
import { mapDailies, mapHrv } from './vitals';

const START = Date.parse('2026-03-09T17:00-05:00') / 1000;

function period(startMin: number, minutes: number, fields: object = {}) {
  return {
    startTimeInSeconds: START + startMin * 60,
    startTimeOffsetInSeconds: -18_000,
    durationInSeconds: minutes * 60,
    ...fields,
  };
}

function level(fromMin: number, toMin: number) {
  return [{ startTimeInSeconds: START + fromMin * 60, endTimeInSeconds: START + toMin * 60 }];
}

// github.com/the-momentum/open-wearables/pull/748
it('ends a night after its time awake too, which can be the next date', () => {
  const item = period(0, 400, { awakeDurationInSeconds: 1800, lightSleepDurationInSeconds: 0 });
  expect(mapSleeps([item], contextWith()).sleep).toMatchObject([
    {
      date: '2026-03-10',
      end: (START + 430 * 60) * 1000,
      asleepMin: 400,
      lightMin: null,
      stages: null,
    },
  ]);
});

it('counts unmeasurable time as sleep once, and draws it as a gap', () => {
  const sleepLevelsMap = { unmeasurable: level(200, 260), light: level(0, 200) };
  const item = period(0, 260, {
    lightSleepDurationInSeconds: 12_000,
    unmeasurableSleepInSeconds: 3600,
    sleepLevelsMap,
  });
  expect(mapSleeps([item], contextWith()).sleep).toMatchObject([
    {
      end: (START + 260 * 60) * 1000,
      asleepMin: 260,
      unstagedMin: 60,
      stages: [{ stage: 'light' }],
    },
  ]);
});

it('does not count time awake as sleep where an older watch has it in the duration', () => {
  const item = period(0, 450, {
    lightSleepDurationInSeconds: 25_200,
    awakeDurationInSeconds: 1800,
  });
  expect(mapSleeps([item], contextWith()).sleep).toMatchObject([
    { end: (START + 450 * 60) * 1000, asleepMin: 420, unstagedMin: null },
  ]);
});

it('does not end a night where its timeline breaks off', () => {
  const item = period(0, 450, { sleepLevelsMap: { light: level(0, 60) } });
  expect(mapSleeps([item], contextWith()).sleep).toMatchObject([{ date: '2026-03-10' }]);
});

it('takes HRV that names only its date', () => {
  const reading = mapHrv([{ calendarDate: '2026-03-10', lastNightAvg: 61 }], contextWith());
  expect(valuesIn(reading)).toEqual({ '2026-03-10 hrv_rmssd_ms': 61 });
});

it('replaces a night by a later version, but not by its own beginning delivered late', () => {
  const partial = period(300, 150, { validation: 'ENHANCED_TENTATIVE' });
  const whole = period(300, 460, { validation: 'ENHANCED_TENTATIVE' });
  const stored = mapSleeps([partial, whole], contextWith());
  expect(stored).toMatchObject({ sleep: [{ asleepMin: 460 }], removed: [] });
  expect(mapSleeps([partial], contextWith(stored))).toMatchObject({ sleep: [], removed: [] });
  const earlier = period(290, 160, { validation: 'AUTO_TENTATIVE' });
  expect(mapSleeps([earlier], contextWith(stored))).toMatchObject({ sleep: [], removed: [] });

  const edited = period(330, 400, { validation: 'AUTO_MANUAL' });
  expect(mapSleeps([edited], contextWith(stored))).toMatchObject({
    sleep: [{ asleepMin: 400 }],
    removed: [stored.sleep[0]!.id],
  });
});

it('keeps the fullest version of a day, in whichever order they come', () => {
  const noon = period(420, 720, { activeKilocalories: 150 });
  const evening = period(420, 1380, {
    activeKilocalories: 640,
    restingHeartRateInBeatsPerMinute: 0,
  });
  expect(valuesIn(mapDailies([evening, noon], contextWith()))).toEqual({
    '2026-03-10 active_energy_kcal': 640,
  });
  expect(mapDailies([noon], contextWith(mapDailies([evening], contextWith()))).vitals).toEqual([]);
});

it('lets a multisport parent and its legs count once', () => {
  const items = [
    period(0, 90, { activityId: 1, isParent: true, deviceName: 'Garmin fenix 8' }),
    period(0, 60, { summaryId: '2', parentSummaryId: '1', activityType: 'CYCLING' }),
    period(60, 30, { summaryId: '3', parentSummaryId: '1', activityType: 'RUNNING' }),
  ];
  expect(mergeWorkouts(mapActivities(items, contextWith()).workouts, 190)).toMatchObject([
    { type: 'multisport', durationMin: 90, deviceModel: 'fenix 8', copies: { length: 3 } },
  ]);
});
