import type { NativeSyntheticEvent } from 'react-native';

/**
 * Props that send a view's key presses to `handle`, which says whether it used the key.
 * React Native has `onKeyDown`, but its TypeScript types do not yet.
 */
export function keyHandler(handle: (key: string) => boolean): object {
  return {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>): void => {
      if (handle(event.nativeEvent.key)) event.preventDefault();
    },
  };
}
