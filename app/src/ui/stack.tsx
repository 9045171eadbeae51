import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from './tokens';

interface StackProps extends ViewProps {
  gap?: number;
}

export function Stack({ gap = GAP, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[{ rowGap: gap, columnGap: gap }, style]} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Inline({ wrap, spread, style, ...rest }: InlineProps): ReactNode {
  return (
    <Stack {...rest} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});
