import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Button } from './button';
import { Stack } from './stack';
import { SystemModal } from './system-modal';
import { Text } from './text';
import { GAP, GUTTER, RADIUS } from './tokens';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

const MAX_WIDTH = 380;

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  // In points, since on iOS Paper gives a width and its limit to different views.
  const screen = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, screen.width - 2 * GUTTER);
  return (
    <SystemModal visible={visible} label={title} onClose={onCancel}>
      {/* Mounted open, since Paper's fade warns in a browser. */}
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, { width }]}>
        <ScrollView
          style={{ maxHeight: screen.height * 0.8 }}
          contentContainerStyle={styles.content}
        >
          <Text variant="headline" heading={2}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {props.children}
          <Stack gap={8} style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={props.destructive ? 'danger' : 'primary'}
              busy={props.busy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
            />
          </Stack>
        </ScrollView>
      </Dialog>
    </SystemModal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: RADIUS.sheet },
  content: { padding: 22, paddingTop: 0, gap: GAP },
  actions: { marginTop: GAP },
});
