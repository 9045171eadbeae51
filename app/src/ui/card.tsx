import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { GAP, RADIUS } from './tokens';
import { Touchable } from './touchable';

interface Props {
  onPress?: () => void;
  /** The card's name for screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, style, children }: Props): ReactNode {
  const { surface, hairline } = useColors();
  const look = [styles.card, { backgroundColor: surface, borderColor: hairline }, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: 16, gap: GAP },
});
