import { expect, test, vi } from 'vitest';
import { setAppearance } from './appearance';

const { listeners, setColorScheme } = vi.hoisted(() => ({
  listeners: new Set<(appState: string) => void>(),
  setColorScheme: vi.fn(),
}));

vi.mock('react-native', () => ({
  Appearance: { setColorScheme },
  AppState: {
    addEventListener(_event: string, listener: (appState: string) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  },
}));

test('the system appearance clears the color scheme override', () => {
  setAppearance('system');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('only the latest color scheme is applied again when the app becomes active', () => {
  setAppearance('light');
  setAppearance('dark');
  setColorScheme.mockClear();

  for (const listener of listeners) listener('active');

  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});
