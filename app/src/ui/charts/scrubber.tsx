import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { hapticTick } from '../haptics';
import { keyHandler } from '../key-handler';
import { stopAfterKey, type ScrubStop } from './scrub-stops';

export interface Scrub {
  stops: readonly ScrubStop[];
  /** Null while the chart is left alone. */
  index: number | null;
  onChange: (index: number | null) => void;
  /** The chosen stop in words. */
  readOut?: string;
}

interface Props extends Omit<Scrub, 'stops'> {
  summary: string;
  count: number;
  /** The stop under a pixel. */
  stopAt: (x: number, y: number) => number | null;
  /** Where keys lead, for stops that do not lie in one row. */
  keyMoves?: Record<string, number>;
  /** A touch or a key picked this stop, where a pointer only passes over it. */
  onChoose?: (index: number | null) => void;
}

/** In a browser, a sideways drag scrubs and an upward one still scrolls. */
const KEEPS_SIDEWAYS_DRAGS = { touchAction: 'pan-y' };
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lies over a chart and follows a finger, a pointer, the arrow keys or a screen reader's swipes. */
export function Scrubber(props: Props): ReactNode {
  const { count, index, readOut, summary, keyMoves, stopAt, onChange, onChoose } = props;
  const choose = (next: number | null): void => {
    onChange(next);
    onChoose?.(next);
  };
  const drag = ({ nativeEvent }: GestureResponderEvent): void => {
    const next = stopAt(nativeEvent.locationX, nativeEvent.locationY);
    if (next !== index) hapticTick();
    choose(next);
  };
  const press = (key: string): boolean => {
    const next = keyMoves?.[key] ?? stopAfterKey(key, index, count);
    if (next !== undefined) choose(next);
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
      aria-valuemax={count - 1}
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
      onPointerMove={({ nativeEvent }) =>
        onChange(stopAt(nativeEvent.offsetX, nativeEvent.offsetY))
      }
      onPointerLeave={release}
      onBlur={release}
      {...keyHandler(press)}
      style={[StyleSheet.absoluteFill, styles.surface]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: 8, outlineOffset: 4, ...KEEPS_SIDEWAYS_DRAGS, userSelect: 'none' },
});
