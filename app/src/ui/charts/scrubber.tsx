import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { hapticTick } from '../haptics';
import { keyHandler } from '../key-handler';
import { nearestStop, stopAfterKey, type ScrubStop } from './scrub-stops';

export interface Scrub {
  stops: readonly ScrubStop[];
  /** Null while the chart is left alone. */
  index: number | null;
  onChange: (index: number | null) => void;
  /** The chosen stop in words. */
  readOut?: string;
}

interface Props extends Scrub {
  summary: string;
  /** From a pixel to its place on the x axis. */
  toDomain: (pixel: number) => number;
}

/** In a browser, a sideways drag scrubs and an upward one still scrolls. */
const KEEPS_SIDEWAYS_DRAGS = { touchAction: 'pan-y' };
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lies over a chart and follows a finger, a pointer, the arrow keys or a screen reader's swipes. */
export function Scrubber({ stops, index, onChange, readOut, summary, toDomain }: Props): ReactNode {
  const moveTo = (pixel: number): boolean => {
    const next = nearestStop(stops, toDomain(pixel));
    if (next !== index) onChange(next);
    return next !== index;
  };
  const drag = ({ nativeEvent }: GestureResponderEvent): void => {
    if (moveTo(nativeEvent.locationX)) hapticTick();
  };
  const press = (key: string): boolean => {
    const next = stopAfterKey(key, index, stops.length);
    if (next !== undefined) onChange(next);
    return next !== undefined;
  };
  const release = (): void => onChange(null);

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={stops.length - 1}
      aria-valuenow={index ?? 0}
      aria-valuetext={readOut}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        press(nativeEvent.actionName === 'increment' ? 'ArrowRight' : 'ArrowLeft')
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={drag}
      onResponderMove={drag}
      onResponderRelease={release}
      onResponderTerminate={release}
      onPointerMove={({ nativeEvent }) => moveTo(nativeEvent.offsetX)}
      onPointerLeave={release}
      onBlur={release}
      {...keyHandler(press)}
      style={[StyleSheet.absoluteFill, styles.surface]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: 8, ...KEEPS_SIDEWAYS_DRAGS, userSelect: 'none' },
});
