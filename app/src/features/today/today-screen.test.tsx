import { addDays } from '@dawnline/core/time/days';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { signedInApp } from '../../../../test/support/app-under-test';
import { dailyVital, untimedSleep, workoutCopy } from '../../../../test/support/health-records';
import { TodayScreen } from './today-screen';

const TODAY = '2026-03-20';
const services = { now: () => Date.parse(`${TODAY}T06:30Z`), timeZone: () => 'UTC' };

/** Oldest first, the last being today's. A null is a day without a value. */
function daily<T>(values: (number | null)[], make: (date: string, value: number) => T) {
  return values.flatMap((value, index) =>
    value === null ? [] : [make(addDays(TODAY, index + 1 - values.length), value)],
  );
}
const hrv = (values, type = 'hrv_rmssd_ms', more = {}) =>
  daily(values, (date, value) => dailyVital(type, date, value, more));
const rhr = (values) => daily(values, (date, value) => dailyVital('resting_hr_bpm', date, value));
const sleep = (values) =>
  daily(values, (date, value) => untimedSleep(date, value, { source: 'oura' }));

/** Seven values with this mean and sample SD. */
const week = (mean: number, sd: number) => [-1, 1, -1, 1, -1, 1, 0].map((z) => mean + z * sd);

async function openToday(records) {
  const app = await signedInApp({ records, services });
  render(
    <NavigationContainer>
      <TodayScreen />
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await screen.findByText(/^(Last night|Connect a source or wear your device overnight)$/);
  await act(() => app.account.sync.run());
  return app;
}

const row = (name: string) => screen.getByLabelText(name);
const recoveryCard = () => screen.getByHintText('Shows how this score was computed');

test('a full morning shows the score, its terms and each delta', async () => {
  await openToday({
    vitals: [...hrv([...week(57, 6), 64]), ...rhr([...week(51, 2), 49])],
    sleep: sleep([...week(438, 10), 462]),
    workouts: [workoutCopy(`${TODAY}T05:00`, 100)],
  });
  expect(recoveryCard()).toHaveTextContent(/Well recovered.*79of 100HRV\+20Resting HR\+8Sleep\+1$/);
  expect(row('Sleep')).toHaveTextContent(/Baseline 7 h 18 m7 h 42 m24 m$/);
  expect(row('HRV')).toHaveTextContent(/Baseline 57 ms64 ms7$/);
  expect(screen.getByLabelText('2 lower')).toBeOnTheScreen();
  expect(screen.getByText('Oura')).toBeOnTheScreen();
  expect(row('Training load')).toHaveTextContent(/Building60 acute15 chronic/);

  fireEvent.press(recoveryCard());
  expect(screen.getByText('(64 − 57) ÷ 6 × 16.7 ≈ +19.5')).toBeOnTheScreen();
  expect(screen.getByText('(462 − 450) ÷ 60 × 0.3 × 16.7 ≈ +1')).toBeOnTheScreen();
  expect(screen.getByText('Oura · RMSSD')).toBeOnTheScreen();
});

test('negative, left-out and clamped terms are all said', async () => {
  await openToday({
    vitals: [...hrv([...week(57, 6), 33], 'hrv_sdnn_ms', { source: 'garmin' }), ...rhr([50, 52])],
  });
  expect(recoveryCard()).toHaveTextContent(
    /Low recovery.*0of 100HRV−67Resting HRLeft outSleepLeft out/,
  );
  expect(recoveryCard()).toHaveTextContent(/until it has a baseline of its own. Sleep is left out/);
  expect(row('HRV')).toHaveTextContent(/Garmin \(SDNN\)/);
  expect(row('Resting HR')).toHaveTextContent(/Oura52 bpm$/);
  expect(screen.getByText(/derived in part from Garmin/)).toBeOnTheScreen();

  fireEvent.press(recoveryCard());
  expect(screen.getByText(/The terms add up to .17/)).toBeOnTheScreen();
});

test.each([
  [5, /^Keep wearing/],
  [7, 'Your first score comes tomorrow.'],
])('%d nights are still building the baseline', async (nights, help) => {
  await openToday({ vitals: hrv(week(57, 6).slice(0, nights)) });
  expect(screen.getByText(`Building baseline (${nights}/7)`)).toBeOnTheScreen();
  expect(screen.getByText(help)).toBeOnTheScreen();
  expect(screen.queryByText('of 100')).toBeNull();
});

test('a metric missing today is told apart from one that no source gives', async () => {
  await openToday({ vitals: hrv([...week(57, 6), null]) });
  expect(screen.getByText('No HRV from last night')).toBeOnTheScreen();
  expect(row('HRV')).toHaveTextContent(/No reading last night/);
  for (const name of ['Sleep', 'Resting HR', 'Training load']) {
    expect(row(name)).toHaveTextContent(/^\D*Not available from your sources\D*$/);
  }
});

test('HRV from a source that is long gone no longer counts as provided', async () => {
  await openToday({ vitals: [dailyVital('hrv_rmssd_ms', '2025-01-01', 50)], sleep: sleep([400]) });
  expect(screen.getByText(/^The score needs HRV/)).toBeOnTheScreen();
  expect(row('HRV')).toHaveTextContent(/Not available from your sources/);
});

test('Sync now fills an empty Today, which then stays readable offline', async () => {
  const app = await openToday({});
  app.server.records.save({ sleep: sleep([400]) });
  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  expect(await screen.findByLabelText('Sleep')).toHaveTextContent(/6 h 40 m/);

  await act(async () => app.services.online.setState(false));
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(row('Sleep')).toHaveTextContent(/6 h 40 m/);
});
