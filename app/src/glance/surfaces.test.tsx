import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { DAY_MS, addDays } from '@dawnline/core/time/days';
import { dateInZone, instantInZone } from '@dawnline/core/time/zones';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { NightRow } from '@/features/today/night-row';
import { RecoveryCard } from '@/features/today/recovery-card';
import { shownReading } from '@/features/today/shown-reading';
import { UiProvider } from '@/ui/ui-provider';
import {
  LOCAL_ZONE,
  runIosLayout,
  standInSurfaces,
  wordsIn,
} from '../../../test/support/glance-surfaces';
import { dailyVital, untimedSleep } from '../../../test/support/health-records';
import { faceAt } from './snapshot';
import { snapshotOf } from './take-snapshot';

const MISSING = '–';
const noonOn = (date: string) => instantInZone(date, 12 * 60, LOCAL_ZONE);
const sometimes = (min: number, max: number) =>
  fc.option(fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10));

/** Any morning: scored, building, or with parts missing. The first HRV is today's. */
const anySummary = fc
  .tuple(
    fc.nat(800),
    fc.array(sometimes(8, 220), { maxLength: 24, size: 'max' }),
    sometimes(1, 800),
  )
  .map(([day, hrvs, asleepMin]) => {
    const date = addDays('2026-01-01', day);
    const records = {
      vitals: hrvs.flatMap((ms, n) =>
        ms ? dailyVital('hrv_rmssd_ms', addDays(date, -n), ms) : [],
      ),
      sleep: asleepMin ? [untimedSleep(date, asleepMin)] : [],
    };
    const range = { from: date, to: date };
    return deriveSummaries(records, { range, settings: DEFAULT_SETTINGS, now: noonOn(date) })[0];
  });

function renderToday(summary) {
  render(
    <UiProvider appearance="light">
      <NavigationContainer>
        <RecoveryCard summary={summary} provided={['hrv', 'sleep']} />
        <NightRow metric="hrv" reading={shownReading(summary, 'hrv')} namesSource isProvided />
        <NightRow metric="sleep" reading={shownReading(summary, 'sleep')} namesSource isProvided />
      </NavigationContainer>
    </UiProvider>,
  );
}

const withoutSpaces = (text: string) => text.replace(/\s/g, '');
const todayShows = (words: string) =>
  screen.queryAllByText(withoutSpaces(words), { normalizer: withoutSpaces }).length > 0;

beforeEach(() => void jest.useFakeTimers());

test('Today, every widget and the watch show the same morning', async () => {
  const { publish, draw, sent } = standInSurfaces();
  const statuses = new Set<string>();
  const agree = fc.asyncProperty(anySummary, async (summary) => {
    jest.setSystemTime(noonOn(summary.date));
    await publish(snapshotOf(summary, LOCAL_ZONE));
    const { watch, circular, inline, ...others } = await draw();
    const [score, status, hrv, sleep] = watch;
    statuses.add(status);

    for (const words of [...Object.values(others), wordsIn(sent.android)]) {
      expect([...words, MISSING]).toEqual(expect.arrayContaining(watch));
    }
    expect(circular).toEqual([score]);
    expect(inline).toEqual(score === MISSING ? [status] : [score, status]);

    renderToday(summary);
    if (summary.recovery !== null) expect([score, status].every(todayShows)).toBe(true);
    else if (score !== MISSING) expect(todayShows(`${status} (${score})`)).toBe(true);
    else expect(screen.queryByText(/Building baseline \([1-7]/)).toBeNull();
    expect(summary.hrv === null ? hrv === MISSING : todayShows(hrv)).toBe(true);
    expect(summary.sleepMin === null ? sleep === MISSING : todayShows(sleep)).toBe(true);
    screen.unmount();
  });
  await fc.assert(agree, { numRuns: 40 });
  // The three bands, building, and no score.
  expect(statuses.size).toBe(5);
});

test('from midnight no surface shows a figure, though the app has not run', async () => {
  const { publish, draw } = standInSurfaces();
  const lateness = fc.oneof(fc.constant(0), fc.nat(20 * DAY_MS));
  const expires = fc.asyncProperty(anySummary, lateness, async (summary, lateMs) => {
    jest.setSystemTime(noonOn(summary.date));
    await publish(snapshotOf(summary, LOCAL_ZONE));
    jest.setSystemTime(instantInZone(addDays(summary.date, 1), 0, LOCAL_ZONE) + lateMs);

    const surfaces = await draw();
    expect(Object.values(surfaces).join()).not.toMatch(/\d/);
    expect(surfaces.small).toContain('Open to update');
  });
  await fc.assert(expires);
});

test('after a flight, figures show only while it is still their date', () => {
  const zone = fc.constantFrom('Pacific/Auckland', 'Asia/Kathmandu', 'UTC', 'America/Santiago');
  const offset = fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS });
  const holds = fc.property(anySummary, zone, offset, (summary, homeZone, offsetMs) => {
    const snapshot = snapshotOf(summary, homeZone);
    const at = noonOn(summary.date) + offsetMs;
    jest.setSystemTime(at);
    const face = faceAt(snapshot, at, LOCAL_ZONE);
    const onIos = runIosLayout(
      { snapshot },
      { date: new Date(0), widgetFamily: 'accessoryInline' },
    );

    expect(wordsIn(onIos)).toEqual([face.line]);
    if (dateInZone(at, LOCAL_ZONE) !== summary.date) expect(face).toBe(snapshot.outOfDate);
  });
  fc.assert(holds);
});

test('a snapshot holds nothing that a property list refuses', () => {
  const isStorable = (summary) => !JSON.stringify(snapshotOf(summary, 'UTC')).includes('null');
  expect(fc.sample(anySummary).every(isStorable)).toBe(true);
});

test('the iOS placeholder needs no snapshot', () => {
  expect(wordsIn(runIosLayout({}, { date: new Date(), widgetFamily: 'systemSmall' }))).toEqual([]);
});

test('a watch that gets the app later is sent the latest snapshot', async () => {
  const { publish, sent, watchListeners } = standInSurfaces();
  await publish(snapshotOf(fc.sample(anySummary, 1)[0], LOCAL_ZONE));
  watchListeners.get('installed')!();
  expect(sent.watch).toEqual([sent.watch[0], sent.watch[0]]);
});
