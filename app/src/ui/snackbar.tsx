import noop from 'lodash/noop.js';
import uniqueId from 'lodash/uniqueId.js';
import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from './text';
import { GUTTER, RADIUS, TARGET } from './tokens';
import { useLayout } from './use-layout';

interface SnackbarControls {
  show: (text: string) => void;
  showUndo: (text: string, onUndo: () => void) => void;
}

interface Message {
  id: string;
  text: string;
  onUndo?: () => void;
}

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
const MAX_WIDTH = 440;
/** Clears a screen's footer button, and on a phone the tab bar beneath it. */
const BOTTOM_OFFSET = { phone: 132, tablet: 72 };

const SnackbarContext = createContext<SnackbarControls>({ show: noop, showUndo: noop });

export function useSnackbar(): SnackbarControls {
  return use(SnackbarContext);
}

function MessageSnackbar({ text, onUndo }: Message): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setVisible] = useState(true);
  const { isWide, isCramped } = useLayout();
  const bottom = isWide ? BOTTOM_OFFSET.tablet : BOTTOM_OFFSET.phone;
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  const undoAction = onUndo && {
    label: t('common.undo'),
    onPress: onUndo,
    // Prevents a second `onUndo` call during the fade-out.
    disabled: !isVisible,
    maxFontSizeMultiplier: 2,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      visible={isVisible}
      duration={onUndo ? UNDO_DURATION_MS : DURATION_MS}
      action={undoAction}
      onDismiss={() => setVisible(false)}
      // iOS has no live regions, so the provider announces `text` on both platforms.
      accessibilityLiveRegion="none"
      wrapperStyle={{ bottom }}
      style={[styles.surface, isCramped && styles.stacked, { width }]}
      contentStyle={isCramped && styles.stackedContent}
    >
      <Text role="alert" color="onInk">
        {text}
      </Text>
    </Snackbar>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<Message | null>(null);
  const [controls] = useState((): SnackbarControls => {
    const showMessage = (text: string, onUndo?: () => void): void => {
      AccessibilityInfo.announceForAccessibility(text);
      setMessage({ id: uniqueId(), text, onUndo });
    };
    return { show: (text) => showMessage(text), showUndo: showMessage };
  });

  return (
    <SnackbarContext value={controls}>
      {children}
      {/* The key restarts Paper's dismiss timer for each message. */}
      {message && <MessageSnackbar key={message.id} {...message} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: RADIUS.button },
  stacked: { flexDirection: 'column' },
  stackedContent: { flex: 0, flexBasis: 'auto' },
  action: { minHeight: TARGET },
});
