import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAGE_COLORS } from '@/ui/palette';
import type { StageShare } from './stage-shares';

const ALL_UNSTAGED = [{ stage: 'unstaged', fraction: 1 }] as const;

/** A night's stages side by side, each as wide as its share. */
export function StageStrip({
  shares,
  height,
}: {
  shares: readonly StageShare[];
  height: number;
}): ReactNode {
  const parts = shares.length > 0 ? shares.filter(({ fraction }) => fraction > 0) : ALL_UNSTAGED;
  return (
    <View style={[styles.strip, { height }]}>
      {parts.map(({ stage, fraction }) => (
        <View
          key={stage}
          style={[styles.part, { flex: fraction, backgroundColor: STAGE_COLORS[stage] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  part: { borderRadius: 6 },
});
