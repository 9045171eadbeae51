import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK, LIGHT } from './palette';
import { Rising } from './rising';
import { PaletteContext } from './theme';
import { GUTTER, RADIUS } from './tokens';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** Centres the panel at this width. Without it, the panel rises from the bottom edge. */
  centredWidth?: number;
  children: ReactNode;
}

/**
 * A panel over a scrim. The system's modal holds the focus and answers Back and Escape.
 * Never put one inside another: when both close at once, iOS leaves the outer one up, frozen.
 */
export function Overlay({ visible, label, onClose, centredWidth, children }: Props): ReactNode {
  // The screen's colours, also when it opens from inside a hero card.
  const colors = useTheme().dark ? DARK : LIGHT;
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const place = centredWidth
    ? { maxWidth: centredWidth }
    : [styles.docked, { paddingBottom: insets.bottom }];
  const look = { backgroundColor: colors.canvas, borderColor: colors.hairline };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          centredWidth ? styles.centre : styles.bottom,
          { backgroundColor: colors.scrim, paddingTop: insets.top + GUTTER },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Rising style={[styles.panel, place, look]}>
          <PaletteContext value={colors}>{children}</PaletteContext>
        </Rising>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  panel: {
    width: '100%',
    flexShrink: 1,
    marginBottom: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  docked: {
    marginBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
