import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';

/** Fields of equal width side by side, which stack when large text leaves them too little room. */
export function FieldRow({
  minWidth,
  children,
}: {
  minWidth: number;
  children: ReactNode;
}): ReactNode {
  const cell = { flexGrow: 1, flexBasis: minWidth * useLayout().fontScale };
  return (
    <Inline wrap style={styles.row}>
      {Children.map(children, (field) => (
        <View style={cell}>{field}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
