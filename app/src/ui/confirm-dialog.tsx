import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './button';
import { Overlay } from './overlay';
import { Stack } from './stack';
import { Text } from './text';
import { GAP } from './tokens';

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
    <Overlay visible={visible} label={title} onClose={onCancel} centredWidth={380}>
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: 22, gap: GAP },
  actions: { marginTop: GAP },
});
