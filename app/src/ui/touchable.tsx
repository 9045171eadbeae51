import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { keyHandler } from './key-handler';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** For a button that stays on once pressed. */
  chosen?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  role = 'button',
  onPress,
  style,
  disabled,
  chosen,
  ...rest
}: Props): ReactNode {
  // A browser gives Space only to buttons, yet it should also work a checkbox, a radio or a tab.
  const pressOnSpace = keyHandler((key) => {
    if (key === ' ') onPress?.();
    return key === ' ';
  });
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      // The web knows a chosen button as pressed, and the phones as selected.
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      {...(role !== 'button' && !disabled && pressOnSpace)}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.35 } });
