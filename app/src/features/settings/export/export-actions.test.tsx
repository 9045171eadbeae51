import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signedInApp } from '../../../../../test/support/app-under-test';
import { ExportActions } from './export-actions';
import type { Download, Sharing } from './sharing';

async function startExport() {
  const openSheet = jest.fn(async () => {});
  const started: (Download & { finish: () => void; fail: (error: Error) => void })[] = [];
  const sharing: Sharing = {
    discard: () => {},
    download: (download) =>
      new Promise((resolve, fail) =>
        started.push({ ...download, fail, finish: () => resolve(openSheet) }),
      ),
  };
  const { wrapper } = await signedInApp({ services: { sharing } });
  const parts = [1, 2].map((part) => ({ part, fileName: `${part}.zip`, estimatedBytes: 1000 }));
  render(<ExportActions parts={parts} />, { wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Export part 2 of 2' }));
  await screen.findByRole('progressbar');
  return { ...started[0]!, openSheet };
}

test('shows progress that never claims the end early, then opens the share sheet', async () => {
  const { url, onProgress, finish, openSheet } = await startExport();
  expect(url).toMatch(/\/v1\/export\/2$/);
  act(() => onProgress(400));
  expect(screen.getByText('40%')).toBeOnTheScreen();
  act(() => onProgress(1200));
  expect(screen.getByText('99%')).toBeOnTheScreen();
  finish();
  await waitFor(() => expect(openSheet).toHaveBeenCalledTimes(1));
});

test('cancelling stops the download and is no error', async () => {
  const { signal, fail } = await startExport();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(signal.aborted).toBe(true);
  fail(new Error('Aborted'));
  await screen.findByRole('button', { name: 'Export part 2 of 2' });
  expect(screen.queryByText(/did not finish/)).toBeNull();
});

test('a cut download says so and shares nothing', async () => {
  const { fail, openSheet } = await startExport();
  fail(new Error('The connection was lost'));
  await screen.findByText(/did not finish/);
  expect(openSheet).not.toHaveBeenCalled();
});
