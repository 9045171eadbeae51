import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ValuePart } from '@/i18n/number-formats';
import { Card } from './card';
import { Inline } from './stack';
import { Text } from './text';
import { useLayout } from './use-layout';
import { Value } from './value';

export interface Stat {
  label: string;
  /** Null for a figure that no source gave. It is named beneath the tiles. */
  parts: readonly ValuePart[] | null;
}

interface Props {
  stats: readonly Stat[];
  minTileWidth?: number;
}

export function StatTiles({ stats, minTileWidth = 104 }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const missing = stats.filter(({ parts }) => !parts).map(({ label }) => label);
  return (
    <>
      {missing.length < stats.length && (
        <Inline wrap gap={8} style={styles.tiles}>
          {stats.map(
            ({ label, parts }) =>
              parts && (
                <Card
                  key={label}
                  label={label}
                  style={[styles.tile, { flexBasis: minTileWidth * fontScale }]}
                >
                  <Text variant="label" color="muted">
                    {label}
                  </Text>
                  <Value parts={parts} />
                </Card>
              ),
          )}
        </Inline>
      )}
      {missing.length > 0 && (
        <Text variant="caption" color="muted">
          {t('common.notAvailableList', { names: missing.join(', ') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1, padding: 12, paddingRight: 4, gap: 3 },
});
