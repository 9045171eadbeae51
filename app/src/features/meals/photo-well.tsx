import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, TARGET } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { CameraSheet } from './camera-sheet';
import type { PhotoIntake } from './use-photo-intake';

export function PhotoWell({ intake }: { intake: PhotoIntake }): ReactNode {
  const { t } = useTranslation();
  const { inset, outline, muted } = useColors();
  const { isWide, isShort } = useLayout();
  const [showsCamera, setShowsCamera] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setShowsCamera(true);
  }

  return (
    <Stack
      gap={4}
      style={[
        styles.well,
        isWide && !isShort && styles.square,
        { backgroundColor: inset, borderColor: outline },
      ]}
    >
      {intake.error ? (
        <Text variant="smallStrong" color="worse" align="center" role="alert">
          {t('log.photo.unreadable')}
        </Text>
      ) : (
        <Text variant="smallStrong" color="muted" aria-live="polite">
          {t(intake.isPreparing ? 'log.photo.preparing' : 'log.photo.add')}
        </Text>
      )}
      {intake.isPreparing ? (
        <ActivityIndicator aria-hidden color={muted} style={styles.sources} />
      ) : (
        <Inline wrap style={styles.sources}>
          <Button
            small
            variant="secondary"
            icon="camera"
            label={t('log.photo.camera')}
            onPress={openCamera}
          />
          <Button
            small
            variant="secondary"
            icon="image"
            label={t('log.photo.library')}
            onPress={intake.fromLibrary}
          />
        </Inline>
      )}
      {showsCamera && <CameraSheet intake={intake} onClose={() => setShowsCamera(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    padding: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  square: { aspectRatio: 1, justifyContent: 'center' },
  sources: { minHeight: TARGET, justifyContent: 'center' },
});
