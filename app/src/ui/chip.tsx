import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Inline } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { GUTTER, TARGET } from './tokens';
import { Touchable } from './touchable';

const LOOKS = {
  plain: { text: 'ink', fill: 'surface', edge: 'hairline' },
  selected: { text: 'onInk', fill: 'ink', edge: 'ink' },
  ember: { text: 'ember', fill: 'emberSoft', edge: 'emberSoft' },
} as const;

interface ChipProps extends Action {
  selected?: boolean;
  icon?: IconName;
  tone?: 'ember';
}

export function Chip({ label, onPress, selected, icon, tone }: ChipProps): ReactNode {
  const colors = useColors();
  const { text, fill, edge } = LOOKS[selected ? 'selected' : (tone ?? 'plain')];
  const look = { backgroundColor: colors[fill], borderColor: colors[edge] };
  return (
    <Touchable chosen={selected} onPress={onPress} style={styles.target}>
      <Inline gap={6} style={[styles.face, tone && styles.slim, look]}>
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text variant={tone ? 'captionStrong' : 'smallStrong'} color={text} style={styles.label}>
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

interface ChipRowProps {
  wrap?: boolean;
  /** The end to bring into view. */
  reveal?: 'start' | 'end';
  children: ReactNode;
}

/** Scrolls sideways, out to the screen's edges, unless it wraps. */
export function ChipRow({ wrap, reveal, children }: ChipRowProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (reveal === 'end') scroller.current?.scrollToEnd();
    else scroller.current?.scrollTo({ x: 0 });
  }, [reveal]);
  return wrap ? (
    <Inline wrap style={styles.wrapped}>
      {children}
    </Inline>
  ) : (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
    borderRadius: 22,
  },
  face: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 18,
  },
  slim: { minHeight: 30, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  wrapped: { columnGap: 7, rowGap: 0 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrolled: { gap: 7, paddingHorizontal: GUTTER },
});
