import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from './row';
import { useColors } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { Touchable } from './touchable';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 18;

/** The whole row is the switch, since a switch alone is too small a target. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const colors = useColors();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        action={
          <View style={[styles.track, { backgroundColor: value ? colors.ink : colors.outline }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: colors.onInk }, slide]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 28 + THUMB_TRAVEL, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised },
});
