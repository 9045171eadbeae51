import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './stack';
import { Text } from './text';

interface Props {
  children: string;
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: Props): ReactNode {
  return (
    <Inline spread wrap gap={4} style={styles.line}>
      <Text variant="label" color="muted" heading={2}>
        {children}
      </Text>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginTop: 6 } });
