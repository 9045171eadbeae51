import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './button';
import { IconTile, type IconName } from './icon';
import type { Tone } from './palette';
import { Stack } from './stack';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone = 'ember', action }: Props): ReactNode {
  return (
    <Stack gap={16} style={styles.state}>
      <IconTile name={icon} tone={tone} size={56} />
      <Stack gap={6} style={styles.words}>
        <Text variant="heading" align="center" heading={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="worse"
      title={t('common.failedTitle')}
      message={message ?? t('common.failedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 28 },
  words: { maxWidth: 320 },
});
