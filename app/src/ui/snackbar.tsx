import noop from 'lodash/noop.js';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, Surface, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rising } from './rising';
import { Text } from './text';
import { GUTTER, RADIUS, TARGET } from './tokens';
import { useLayout } from './use-layout';

interface SnackbarControls {
  show: (text: string) => void;
  showUndo: (text: string, onUndo: () => void) => void;
}

interface Message {
  text: string;
  onUndo?: () => void;
}

const READING_MS = 4000;
const UNDO_MS = 8000;
/** Clears a screen's footer button, and on a phone the tab bar beneath it. */
const LIFT = { phone: 140, tablet: 80 };

const SnackbarContext = createContext<SnackbarControls>({ show: noop, showUndo: noop });

export function useSnackbar(): SnackbarControls {
  return use(SnackbarContext);
}

function Snackbar({ text, onUndo }: Message): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const lift = useLayout().isWide ? LIFT.tablet : LIFT.phone;
  return (
    <View style={[styles.place, { bottom: insets.bottom + lift }]}>
      <Rising style={styles.width}>
        <Surface elevation={2} style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
          <Text role="alert" color="onInk" style={styles.text}>
            {text}
          </Text>
          {onUndo && (
            <Button textColor={colors.inversePrimary} contentStyle={styles.undo} onPress={onUndo}>
              {t('common.undo')}
            </Button>
          )}
        </Surface>
      </Rising>
    </View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<Message | null>(null);
  const [controls] = useState<SnackbarControls>({
    show: (text) => setMessage({ text }),
    showUndo: (text, undo) => {
      const onUndo = (): void => {
        setMessage(null);
        undo();
      };
      setMessage({ text, onUndo });
    },
  });

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), message.onUndo ? UNDO_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={controls}>
      {children}
      {message && <Snackbar {...message} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  width: { width: '100%', maxWidth: 440 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 6, borderRadius: RADIUS.button },
  text: { flex: 1, paddingVertical: 14, paddingLeft: 16, paddingRight: 10 },
  undo: { minHeight: TARGET },
});
