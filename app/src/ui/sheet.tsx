import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { SheetPanel } from './sheet-panel';
import { Inline, Stack } from './stack';
import { SystemModal } from './system-modal';
import { Text } from './text';
import { useColors } from './theme';
import { GAP, GUTTER, RADIUS } from './tokens';
import { useLayout } from './use-layout';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface Props extends SheetProps {
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const SWIPE_TO_CLOSE = 40;
/** Stops a browser from taking the swipe as a scroll. */
const KEEPS_DRAGS = { touchAction: 'none' };

/** Lies over the title, and closes the sheet on a swipe down. */
function Handle({ onClose }: Pick<SheetProps, 'onClose'>): ReactNode {
  const { hairline } = useColors();
  const grabbedAt = useRef(0);
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (grabbedAt.current = nativeEvent.pageY)}
      onResponderMove={({ nativeEvent }) => {
        if (nativeEvent.pageY - grabbedAt.current > SWIPE_TO_CLOSE) onClose();
      }}
      style={styles.grip}
    >
      <View style={[styles.handle, { backgroundColor: hairline }]} />
    </View>
  );
}

export function Sheet({ visible, title, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  // In a short window the header scrolls, so that an input and the footer fit above the keyboard.
  const header = (
    <Inline style={isShort ? styles.scrollingHeader : styles.pinnedHeader}>
      <Text variant="headline" heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" variant="plain" label={t('common.close')} onPress={onClose} />
    </Inline>
  );
  return (
    <SystemModal visible={visible} label={title} onClose={onClose}>
      <SheetPanel onClose={onClose}>
        {!isWide && !isShort && <Handle onClose={onClose} />}
        {!isShort && header}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.padded, Boolean(footer) && styles.aboveFooter]}
        >
          {isShort && header}
          {children}
        </ScrollView>
        {footer ? (
          <Stack style={[styles.padded, styles.footer, isShort && styles.compactFooter]}>
            {footer}
          </Stack>
        ) : null}
      </SheetPanel>
    </SystemModal>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    left: 60,
    right: 60,
    height: 60,
    zIndex: 1,
    alignItems: 'center',
    ...KEEPS_DRAGS,
  },
  handle: { marginTop: 8, width: 38, height: 4, borderRadius: RADIUS.pill },
  scrollingHeader: { marginTop: GAP, marginRight: -12 },
  pinnedHeader: { paddingTop: 16, paddingBottom: 6, paddingLeft: GUTTER, paddingRight: 8 },
  title: { flex: 1 },
  padded: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  aboveFooter: { paddingBottom: GAP },
  footer: { paddingTop: GAP },
  compactFooter: { paddingTop: 6, paddingBottom: 14 },
});
