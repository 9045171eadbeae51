import { settingDrafts } from '@dawnline/core/records/settings';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { signedInApp } from '../../../../test/support/app-under-test';
import { NumberRow } from './number-row';
import { ReminderRow } from './reminder-row';

async function showReminder(briefingReminder: boolean, isAllowed: boolean) {
  const requestPermission = jest.fn(async () => isAllowed);
  const { wrapper } = await signedInApp({
    records: { settings: settingDrafts({ briefingReminder }) },
    services: { reminders: { requestPermission, schedule: jest.fn(), cancel: jest.fn() } },
  });
  render(<ReminderRow />, { wrapper });
  return requestPermission;
}

test('the reminder asks for permission only as it is turned on', async () => {
  expect(await showReminder(false, true)).not.toHaveBeenCalled();
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('a refusal leaves the reminder off', async () => {
  await showReminder(false, false);
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await screen.findByText('Notifications are off for Dawnline.');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a reminder turned on elsewhere says when this device cannot show it', async () => {
  await showReminder(true, false);
  await screen.findByText('Notifications are off for Dawnline.');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a changed target is dropped only after a question, which opens no second modal', async () => {
  const { wrapper } = await signedInApp();
  render(<NumberRow setting="calorieTarget" />, { wrapper });
  fireEvent.press(screen.getByText('Calories'));
  fireEvent.changeText(screen.getByDisplayValue('2200'), '2500');
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.queryByDisplayValue('2500')).toBeNull();
  expect(screen.getByText(/2,200/)).toBeOnTheScreen();
});
