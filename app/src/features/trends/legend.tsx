import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';

export interface LegendItem {
  label: string;
  color: string;
  shape: 'block' | 'line' | 'upright' | 'diamond';
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  return (
    <Inline wrap style={styles.legend}>
      {items.map(({ label, color, shape }, index) => (
        <Inline key={index} gap={6} style={styles.item}>
          <View style={[styles[shape], { backgroundColor: color }]} />
          <Text variant="caption" color="muted" style={styles.item}>
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 14, rowGap: 4 },
  item: { flexShrink: 1 },
  block: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 12, height: 2, borderRadius: 1 },
  upright: { width: 2, height: 12, borderRadius: 1 },
  diamond: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
});
