import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Button } from './button';
import { Stack } from './stack';
import { SystemModal } from './system-modal';
import { Text } from './text';
import { GAP, RADIUS } from './tokens';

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

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  return (
    <SystemModal visible={visible} label={title} onClose={onCancel}>
      {/* Mounted open, since Paper's fade warns in a browser. */}
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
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
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 380,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
  },
  content: { padding: 22, gap: GAP },
  actions: { marginTop: GAP },
});
