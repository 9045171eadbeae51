import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import type { ColorRole } from './palette';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, TARGET } from './tokens';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANTS: Record<Variant, { text: ColorRole; fill?: ColorRole; edge?: ColorRole }> = {
  primary: { text: 'onInk', fill: 'ink' },
  secondary: { text: 'ink', fill: 'surface', edge: 'hairline' },
  danger: { text: 'onInk', fill: 'worse' },
  plain: { text: 'ink' },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: Variant;
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that repeats on the screen: "Connect Polar" where it says "Connect". */
  accessibleName?: string;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', small, icon, busy, disabled } = props;
  const colors = useColors();
  const { text, fill, edge } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibleName ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.large,
          fill && { backgroundColor: colors[fill] },
          edge && { borderWidth: 1, borderColor: colors[edge] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !busy && <Icon name={icon} size={small ? 15 : 18} color={text} />}
        <Text
          variant={small ? 'smallStrong' : 'strong'}
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  large: { minHeight: 52, gap: 8, paddingHorizontal: 18, borderRadius: RADIUS.button },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
