import { describe, expect, it } from 'vitest';
import { stagedSleep, timedSleep, untimedSleep } from '../../../test/support/health-records';
import { resolveNights } from './nights';

const DATE = '2026-03-02';
const BEDTIME = '2026-03-01T23:00+01:00';
const TOTALS = { lightMin: 280, deepMin: 90, remMin: 110 };
const allStages = (each) => ['light', 'deep', 'rem'].map((stage) => [stage, each]);
const nightOf = (...sessions) => resolveNights(sessions).get(DATE);

describe('overlapping sessions', () => {
  it('keeps a timeline over totals, and totals over a bare duration', () => {
    const timeline = stagedSleep(BEDTIME, allStages(130), { source: 'watch' });
    const totals = timedSleep(BEDTIME, 480, { source: 'suunto', ...TOTALS });
    const bare = stagedSleep(BEDTIME, [['unstaged', 500]]);
    expect(nightOf(bare, totals, timeline)).toMatchObject({
      asleepMin: 390,
      main: timeline,
      setAside: [totals, bare],
    });
    expect(nightOf(bare, totals).main).toBe(totals);
  });

  it('prefers more kinds of stage, then more staged minutes, then the source order', () => {
    const twoKinds = stagedSleep(BEDTIME, allStages(240).slice(0, 2), { source: 'oura' });
    const shorter = stagedSleep(BEDTIME, allStages(130), { source: 'garmin' });
    const relayed = stagedSleep(BEDTIME, allStages(140), { source: 'healthStore' });
    const direct = stagedSleep(BEDTIME, allStages(140), { source: 'polar' });
    const { main, setAside } = nightOf(twoKinds, shorter, relayed, direct);
    expect([main, ...setAside]).toEqual([direct, relayed, shorter, twoKinds]);
  });

  it('never lets a detailed fragment displace a full night', () => {
    const fragment = stagedSleep('2026-03-02T01:00+01:00', allStages(70), { source: 'watch' });
    expect(nightOf(fragment, timedSleep(BEDTIME, 450)).asleepMin).toBe(450);
  });

  it('counts nothing on the day before for a copy that ended before midnight', () => {
    const early = stagedSleep(BEDTIME, allStages(15), { source: 'watch' });
    expect([...resolveNights([early, timedSleep(BEDTIME, 450)]).keys()]).toEqual([DATE]);
  });
});

describe('one writer’s records', () => {
  it('are one night when close together, dated by the end of the last', () => {
    const before = stagedSleep('2026-03-01T21:30+01:00', allStages(40));
    const after = stagedSleep('2026-03-02T00:15+01:00', allStages(120));
    expect([...resolveNights([after, before]).values()]).toMatchObject([
      { date: DATE, asleepMin: 480, naps: [], main: { start: before.start, end: after.end } },
    ]);
  });

  it('count each instant once when they overlap', () => {
    const shifted = timedSleep('2026-03-01T23:10+01:00', 400);
    expect(nightOf(timedSleep(BEDTIME, 400), shifted).asleepMin).toBe(410);
  });

  it('keep the fuller of two overlapping totals', () => {
    const partial = timedSleep(BEDTIME, 300, { lightMin: 180, deepMin: 70, remMin: 50 });
    expect(nightOf(partial, timedSleep(BEDTIME, 480, TOTALS)).main).toMatchObject(TOTALS);
  });
});

describe('a date', () => {
  it('adds naps to the total, and takes its longest sleep at any hour as the main one', () => {
    const nap = timedSleep('2026-03-02T03:00+01:00', 40);
    const daySleep = timedSleep('2026-03-02T09:00+01:00', 400);
    expect(nightOf(nap, daySleep)).toMatchObject({ asleepMin: 440, main: daySleep, naps: [nap] });
  });

  it('ignores a bare duration beside timed sleep at least half as long', () => {
    expect(nightOf(untimedSleep(DATE, 480), timedSleep(BEDTIME, 240)).asleepMin).toBe(240);
  });

  it('otherwise counts one bare duration, alone', () => {
    const nap = timedSleep('2026-03-02T14:00+01:00', 30);
    const night = nightOf(nap, untimedSleep(DATE, 450), untimedSleep(DATE, 440, { writer: 'x' }));
    expect(night).toMatchObject({ asleepMin: 450, naps: [] });
    expect(night.setAside).toHaveLength(2);
  });
});
