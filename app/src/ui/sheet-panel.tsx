import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rising } from './rising';
import { useColors } from './theme';
import { GAP, GUTTER, RADIUS } from './tokens';
import { useLayout } from './use-layout';

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** A panel over a scrim: on a phone's bottom edge, or in the middle of a tablet. */
export function SheetPanel({ onClose, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const margin = isShort ? GAP : GUTTER;
  const placement = isWide
    ? [styles.floating, { marginBottom: Math.max(margin, insets.bottom) }]
    : [
        styles.docked,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];
  const look = { backgroundColor: colors.canvas, borderColor: colors.hairline };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        isWide ? styles.centre : styles.bottom,
        { backgroundColor: colors.scrim, paddingTop: insets.top + margin },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Rising style={[styles.panel, placement, look]}>{children}</Rising>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  floating: { maxWidth: 460 },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
