import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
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
  const { colors } = useTheme();
  // In points, since on iOS Paper gives a width and its limit to different views.
  const screen = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, screen.width - 2 * GUTTER);
  return (
    <SystemModal visible={visible} label={title} onClose={onCancel}>
      {/* Paper's Dialog wraps this Modal, but does not forward `overlayAccessibilityLabel`. */}
      <Modal
        visible
        overlayAccessibilityLabel={t('common.closeDialog')}
        onDismiss={onCancel}
        contentContainerStyle={[
          styles.dialog,
          { width, backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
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
      </Modal>
    </SystemModal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderWidth: 1, borderRadius: RADIUS.sheet },
  content: { padding: 22, gap: GAP },
  actions: { marginTop: GAP },
});
