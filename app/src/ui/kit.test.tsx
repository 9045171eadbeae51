import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Button } from './button';
import { nearestStop } from './charts/scrub-stops';
import { Scrubber } from './charts/scrubber';
import { ConfirmDialog } from './confirm-dialog';
import { DateField, TimeField } from './pickers/picker-fields';
import { UiProvider } from './ui-provider';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

const show = (part: ReactNode) => render(<UiProvider appearance="dark">{part}</UiProvider>);
const press = (name: string | RegExp) => fireEvent.press(screen.getByLabelText(name));

test('a busy button ignores a second press', async () => {
  const onPress = jest.fn();
  show(<Button label="Save" busy onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a time is picked to the minute, and only Done keeps it', () => {
  const onChange = jest.fn();
  show(<TimeField label="Time" value="07:00" onChange={onChange} />);
  [/^Time, /, 'Hour 9', 'Close'].forEach(press);
  expect(onChange).not.toHaveBeenCalled();
  [/^Time, /, 'PM', 'Minute 35', 'One minute later', 'Done'].forEach(press);
  expect(onChange).toHaveBeenCalledWith('19:36');
});

test('a time cannot pass its limit', () => {
  const onChange = jest.fn();
  show(<TimeField label="Time" value="05:30" max="06:00" onChange={onChange} />);
  [/^Time, /, 'Hour 6', 'Done'].forEach(press);
  expect(onChange).toHaveBeenCalledWith('06:00');
});

test('the calendar steps back from a 31st to a leap day, and offers no future', () => {
  const onChange = jest.fn();
  show(<DateField label="Day" value="2028-03-31" today="2028-03-31" onChange={onChange} />);
  press('Day, Today');
  expect(screen.getByLabelText('Next month')).toBeDisabled();
  ['Previous month', /February 29, 2028/].forEach(press);
  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

test('the calendar starts on Sunday when the device reports `firstWeekday: 1`', () => {
  show(<DateField label="Day" value="2028-03-31" today="2028-03-31" onChange={jest.fn()} />);
  press('Day, Today');
  const weekdayLabels = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(weekdayLabels.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
});

test('pressing the backdrop of a dialog calls onCancel', () => {
  const onCancel = jest.fn();
  show(
    <ConfirmDialog
      visible
      title="Delete?"
      message=""
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  press('Close dialog');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a chart follows a finger and a screen reader', () => {
  const onChange = jest.fn();
  const stops = [
    { from: 0, to: 80 },
    { from: 80, to: 82 },
    { from: 95, to: 100 },
  ];
  show(
    <Scrubber
      summary="Night"
      count={stops.length}
      index={null}
      onChange={onChange}
      stopAt={(x) => nearestStop(stops, x)}
    />,
  );
  const chart = screen.getByLabelText('Night');
  for (const locationX of [79, 85, 400])
    fireEvent(chart, 'responderMove', { nativeEvent: { locationX } });
  fireEvent(chart, 'responderRelease');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(onChange.mock.calls.flat()).toEqual([0, 1, 2, null, 0]);
});
