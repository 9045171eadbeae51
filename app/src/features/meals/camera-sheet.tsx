import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import type { PhotoIntake } from './use-photo-intake';
import { Viewfinder } from './viewfinder';

interface Props {
  intake: PhotoIntake;
  onClose: () => void;
}

export function CameraSheet({ intake, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { foreground, openSettings } = useServices();
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  // The user may come back from the system's settings having allowed it.
  useEffect(
    () => foreground.subscribe((isBack) => void (isBack && checkPermission())),
    [foreground, checkPermission],
  );

  function keep(uri: string): void {
    onClose();
    intake.fromCamera(uri);
  }

  return (
    <Sheet visible title={t('log.camera.title')} onClose={onClose}>
      {!permission && <Skeleton height={280} />}
      {permission?.granted && <Viewfinder onTaken={keep} />}
      {permission?.granted === false && (
        <>
          <EmptyState
            icon="camera-off"
            title={t('log.camera.refusedTitle')}
            message={t('log.camera.refusedMessage')}
          />
          <Button label={t('log.camera.openSettings')} onPress={() => void openSettings()} />
        </>
      )}
    </Sheet>
  );
}
