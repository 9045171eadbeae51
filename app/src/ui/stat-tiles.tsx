import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ValuePart } from '@/i18n/number-formats';
import { Card } from './card';
import { Inline } from './stack';
import { Text } from './text';
import { useLayout } from './use-layout';
import { Value } from './value';

export interface Stat {
  label: string;
  parts: readonly ValuePart[];
}

interface Props {
  stats: readonly Stat[];
  minTileWidth?: number;
}

export function StatTiles({ stats, minTileWidth = 104 }: Props): ReactNode {
  const { fontScale } = useLayout();
  return (
    <Inline wrap gap={8} style={styles.tiles}>
      {stats.map(({ label, parts }) => (
        <Card
          key={label}
          label={label}
          style={[styles.tile, { minWidth: minTileWidth * fontScale }]}
        >
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Value parts={parts} />
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1, padding: 12, gap: 3 },
});
