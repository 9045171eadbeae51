import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** For a button that stays on once pressed. */
  chosen?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, disabled, chosen, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // The web knows a chosen button as pressed, and the phones as selected.
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.35 } });
