import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { heroPalette } from './palette';
import { Inline } from './stack';
import { Text } from './text';
import { PaletteContext, useColors } from './theme';
import { GAP, RADIUS, SHADOW } from './tokens';

interface Props {
  label?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The one dark card that answers a screen's question. */
export function HeroCard({ label, trailing, style, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }, style]}>
      <PaletteContext value={heroPalette(colors)}>
        {label !== undefined && (
          <Inline spread wrap gap={6} style={styles.top}>
            <Text variant="label" color="muted" heading={2}>
              {label}
            </Text>
            {trailing}
          </Inline>
        )}
        {children}
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, padding: 18, gap: GAP, boxShadow: SHADOW.hero },
  top: { minHeight: 23 },
});
