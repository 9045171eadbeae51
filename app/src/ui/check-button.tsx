import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hapticTick } from './haptics';
import { Icon } from './icon';
import { useColors } from './theme';
import { RADIUS, TARGET } from './tokens';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckButton({ label, checked, onChange }: Props): ReactNode {
  const { ember, outline } = useColors();
  const look = checked ? { backgroundColor: ember, borderColor: ember } : { borderColor: outline };
  const toggle = (): void => {
    hapticTick();
    onChange(!checked);
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.circle, look]}>{checked && <Icon name="check" color="onEmber" />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, padding: 6, borderRadius: RADIUS.pill },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
