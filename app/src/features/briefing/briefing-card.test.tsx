import { assistantRoutes } from '@dawnline/core/api/assistant';
import { briefingBasis } from '@dawnline/core/briefing/timing';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { emptySummary } from '@dawnline/core/summaries/daily-summary';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { api, signedInApp } from '../../../../test/support/app-under-test';
import { untimedSleep } from '../../../../test/support/health-records';
import { onRoute } from '../../../../test/support/memory-api/memory-api';
import { BriefingCard } from './briefing-card';

const TODAY = '2026-03-15';

function briefing(fields: object, sleepMin: number | null = null) {
  const basis = briefingBasis({ ...emptySummary(TODAY, 0), sleepMin }, DEFAULT_SETTINGS, false);
  const plain = { text: '', metricsUsed: [], chips: [], shown: [], wordedByAi: false, full: false };
  return { briefings: [{ ...plain, id: TODAY, date: TODAY, status: 'ready', basis, ...fields }] };
}

async function openAt(time: string, records = {}) {
  const services = { now: () => Date.parse(`${TODAY}T${time}Z`), timeZone: () => 'UTC' };
  const app = await signedInApp({ records, services });
  const card = (
    <NavigationContainer>
      <BriefingCard onOpenRequests={jest.fn()} />
    </NavigationContainer>
  );
  render(card, { wrapper: app.wrapper });
  const makesOnRequest = (made: object) =>
    api.use(
      onRoute(assistantRoutes.requestBriefing, () => {
        app.server.records.save(made);
        return HttpResponse.json({});
      }),
    );
  return { ...app, makesOnRequest };
}

it('says when the briefing will come', async () => {
  await openAt('06:59');
  expect(await screen.findByText(/first sync after 0?7:00/)).toBeOnTheScreen();
});

it('shows that it is being written, or that it needs a connection', async () => {
  const { services } = await openAt('08:00', briefing({ status: 'pending' }));
  expect(await screen.findByLabelText('Writing your briefing')).toBeOnTheScreen();
  act(() => services.online.setState(false));
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('retries one that failed', async () => {
  const { makesOnRequest } = await openAt('08:00', briefing({ status: 'failed' }));
  makesOnRequest(briefing({ text: 'Keep today easy.' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Keep today easy.')).toBeOnTheScreen();
});

it('syncs before it asks for one', async () => {
  const { account } = await openAt('08:00', briefing({ status: 'failed' }));
  const retry = await screen.findByRole('button', { name: 'Try again' });
  const steps: string[] = [];
  const { refresh } = account.sync;
  account.sync.refresh = () => refresh().then(() => void steps.push('synced'));
  api.use(
    onRoute(assistantRoutes.requestBriefing, () => {
      steps.push('asked');
      return HttpResponse.json({});
    }),
  );
  fireEvent.press(retry);
  await waitFor(() => expect(steps).toEqual(['synced', 'asked']));
  await screen.findByRole('button', { name: 'Try again' });
});

it('asks for a new one when the night arrives late', async () => {
  const { makesOnRequest, server, account } = await openAt(
    '08:00',
    briefing({ text: 'No night.' }),
  );
  await screen.findByText('No night.');
  makesOnRequest(briefing({ text: 'You slept well.' }, 480));
  server.records.save({ sleep: [untimedSleep(TODAY, 480)] });
  await act(account.sync.run);
  expect(await screen.findByText('You slept well.')).toBeOnTheScreen();
});

it('loads no image and opens no link', async () => {
  await openAt('08:00', briefing({ text: '![x](https://a.test/x.png)[Read on](https://a.test)' }));
  await screen.findByText('Read on');
  expect(JSON.stringify(screen.toJSON())).not.toContain('a.test');
  expect(screen.root.findAll(({ type, props }) => type === 'Text' && props.onPress)).toEqual([]);
});
