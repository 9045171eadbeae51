import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useSnackbar } from './snackbar';
import { UiProvider } from './ui-provider';

jest.useFakeTimers();

function renderSnackbar() {
  const { result } = renderHook(useSnackbar, {
    wrapper: ({ children }) => <UiProvider appearance="light">{children}</UiProvider>,
  });
  return result.current;
}

/** Advances one second per `act`, so that timers started by a render also run. */
function advanceSeconds(seconds: number) {
  for (let elapsed = 0; elapsed < seconds; elapsed++) act(() => jest.advanceTimersByTime(1000));
}

test('a message is shown', () => {
  const snackbar = renderSnackbar();
  act(() => snackbar.show('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a message is dismissed after its duration', () => {
  const snackbar = renderSnackbar();
  act(() => snackbar.show('Saved'));
  advanceSeconds(6);
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a new message restarts the duration', () => {
  const snackbar = renderSnackbar();
  act(() => snackbar.show('First'));
  advanceSeconds(3);
  act(() => snackbar.show('Second'));
  advanceSeconds(3);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('Undo calls only the callback of the latest message', () => {
  const [undoFirst, undoSecond] = [jest.fn(), jest.fn()];
  const snackbar = renderSnackbar();
  act(() => snackbar.showUndo('Oats deleted', undoFirst));
  act(() => snackbar.showUndo('Skyr deleted', undoSecond));
  fireEvent.press(screen.getByText('Undo'));
  expect(undoFirst).not.toHaveBeenCalled();
  expect(undoSecond).toHaveBeenCalled();
});

test('Undo ignores a second press during the fade-out', () => {
  const onUndo = jest.fn();
  const snackbar = renderSnackbar();
  act(() => snackbar.showUndo('Oats deleted', onUndo));
  fireEvent.press(screen.getByText('Undo'));
  fireEvent.press(screen.getByText('Undo'));
  expect(onUndo).toHaveBeenCalledTimes(1);
});
