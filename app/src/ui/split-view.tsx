import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './stack';
import { useLayout } from './use-layout';

export const COLUMN_GAP = 18;

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  /** The second column's width against the first's. */
  endShare?: number;
}

/**
 * Side by side on a tablet, one after the other on a phone. Pass `false` to omit a column: the
 * other stays mounted, so its state survives a rotation.
 */
export function Columns({ start, end, endShare = 1 }: ColumnsProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <Stack style={isWide && styles.sideBySide}>
      {start ? <Stack style={isWide && styles.fill}>{start}</Stack> : null}
      {end ? <Stack style={isWide && { flex: endShare }}>{end}</Stack> : null}
    </Stack>
  );
}

/** Two panes that scroll apart on a tablet. A phone shows only the list. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={[styles.fill, styles.sideBySide]}>
      <View style={styles.fill}>{list}</View>
      {isWide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', columnGap: COLUMN_GAP },
  fill: { flex: 1 },
});
