import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { useColors } from './theme';
import { RADIUS, TARGET } from './tokens';
import { Touchable } from './touchable';

interface Props extends Action {
  icon: IconName;
  variant?: 'outlined' | 'filled' | 'inset' | 'plain';
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
  busy,
}: Props): ReactNode {
  const colors = useColors();
  const color = variant === 'filled' ? 'onInk' : 'ink';
  const looks = {
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
    filled: { backgroundColor: colors.ink, borderRadius: RADIUS.pill },
    inset: { backgroundColor: colors.inset },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, looks[variant]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
