import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhoto } from '@/photos/use-photo';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { GAP, GUTTER, RADIUS } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

interface Props {
  photoKey: string;
  onRemove: () => void;
}

export function PhotoPreview({ photoKey, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { inset } = useColors();
  const { isWide, isShort } = useLayout();
  const aspectRatio = isWide && !isShort ? 1 : 16 / 9;
  const uri = usePhoto(photoKey);
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: inset }]}>
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel={t('log.photo.label')}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Stack style={styles.waiting}>
          <Icon name="image" size={24} color="muted" />
          <Text variant="small" color="muted" align="center">
            {t('log.photo.waiting')}
          </Text>
        </Stack>
      )}
      <View style={styles.corner}>
        <IconButton icon="x" label={t('log.photo.remove')} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  waiting: { alignItems: 'center', padding: GUTTER },
  corner: { position: 'absolute', top: GAP, right: GAP },
});
