import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';

export interface LegendItem {
  label: string;
  value: string | null;
  swatch?: { color: string; shape: 'block' | 'line' | 'upright' | 'diamond' };
}

interface Props {
  items: readonly LegendItem[];
  /** Room for the longest value. It is fixed, so that scrubbing moves nothing. */
  valueWidth: number;
}

/** Names what a chart draws, and reads out its values. */
export function Legend({ items, valueWidth }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale, isWide } = useLayout();
  return (
    <Inline wrap gap={6} style={isWide && styles.roomy}>
      {items.map(({ label, value, swatch }, index) => (
        <View key={index} accessible style={styles.item}>
          <Inline gap={5}>
            {swatch && <View style={[styles[swatch.shape], { backgroundColor: swatch.color }]} />}
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          </Inline>
          <Text variant="captionStrong" numberOfLines={1} style={{ width: valueWidth * fontScale }}>
            {value ?? t('trends.missing')}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%' },
  roomy: { columnGap: 24 },
  label: { flexShrink: 1 },
  block: { width: 9, height: 9, borderRadius: 3 },
  line: { width: 9, height: 2, borderRadius: 1 },
  upright: { width: 2, height: 11, borderRadius: 1 },
  diamond: { width: 7, height: 7, margin: 1, transform: [{ rotate: '45deg' }] },
});
