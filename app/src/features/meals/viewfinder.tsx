import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

export function Viewfinder({ onTaken }: { onTaken: (uri: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { hero } = useColors();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const shot = useMutation({
    mutationFn: async () => camera.current?.takePictureAsync(),
    onSuccess: (picture) => picture && onTaken(picture.uri),
    onError: () => setStatus('failed'),
  });

  if (status === 'failed') {
    return (
      <EmptyState
        icon="camera-off"
        title={t('log.camera.failedTitle')}
        message={t('log.camera.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setStatus('starting') }}
      />
    );
  }
  return (
    <>
      <View style={[styles.frame, { backgroundColor: hero }]}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
        />
      </View>
      <Button
        icon="camera"
        label={t('log.camera.shutter')}
        disabled={status !== 'ready'}
        busy={shot.isPending}
        onPress={() => shot.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
