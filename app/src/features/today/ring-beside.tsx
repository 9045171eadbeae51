import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Ring } from '@/ui/ring';
import { Inline, Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';

interface Props extends Omit<ComponentProps<typeof Ring>, 'size'> {
  centre: ReactNode;
}

/** With less room than this, as under large text, the rest moves beneath the ring. */
const MIN_SIDE_WIDTH = 104;

export function RingBeside({ centre, children, ...ring }: Props): ReactNode {
  const { isNarrow, fontScale } = useLayout();
  return (
    <Inline wrap gap={isNarrow ? 14 : 20} style={styles.both}>
      <Ring {...ring} size={isNarrow ? 116 : 132}>
        {centre}
      </Ring>
      <Stack gap={8} style={[styles.side, { flexBasis: MIN_SIDE_WIDTH * fontScale }]}>
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  both: { justifyContent: 'center' },
  side: { flexGrow: 1, flexShrink: 1 },
});
