import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorRole } from './palette';
import { useColors } from './theme';
import { TYPE } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorRole;
  align?: 'center' | 'right';
  tabular?: boolean;
  heading?: 1 | 2 | 3;
}

/** Type that is already large grows less with the system's text size, as the system's own does. */
const LARGE_TYPE = { fromSize: 22, maxScale: 1.4 };

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  tabular,
  heading,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const isLarge = TYPE[variant].fontSize >= LARGE_TYPE.fromSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LARGE_TYPE.maxScale : 2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, tabular: { fontVariant: ['tabular-nums'] } });
