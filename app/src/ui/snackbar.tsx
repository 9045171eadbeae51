import noop from 'lodash/noop.js';
import uniqueId from 'lodash/uniqueId.js';
import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { GUTTER, RADIUS, TARGET } from './tokens';

interface SnackbarControls {
  show: (text: string) => void;
  showUndo: (text: string, onUndo: () => void) => void;
}

interface Message {
  id: string;
  text: string;
  onUndo?: () => void;
}

const READING_MS = 4000;
const UNDO_MS = 8000;
/** Clears the tab bar and a button that sticks above it. */
const LIFT = 132;

const SnackbarContext = createContext<SnackbarControls>({ show: noop, showUndo: noop });

export function useSnackbar(): SnackbarControls {
  return use(SnackbarContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [message, setMessage] = useState<Message | null>(null);
  const [controls] = useState<SnackbarControls>({
    show: (text) => setMessage({ id: uniqueId(), text }),
    showUndo: (text, onUndo) => setMessage({ id: uniqueId(), text, onUndo }),
  });
  return (
    <SnackbarContext value={controls}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={message.onUndo ? UNDO_MS : READING_MS}
          onDismiss={() => setMessage((shown) => (shown === message ? null : shown))}
          action={
            message.onUndo && {
              label: t('common.undo'),
              onPress: message.onUndo,
              contentStyle: styles.undo,
            }
          }
          wrapperStyle={styles.place}
          style={styles.bar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: LIFT, alignItems: 'center', paddingHorizontal: GUTTER },
  bar: { width: '100%', maxWidth: 440, borderRadius: RADIUS.button },
  undo: { minHeight: TARGET },
});
