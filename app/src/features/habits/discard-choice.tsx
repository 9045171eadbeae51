import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Inline } from '@/ui/stack';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Asks in a sheet's footer, since a dialog cannot lie over a sheet. */
export function DiscardChoice({ onDiscard, onKeep }: Props): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'log.discard' });
  return (
    <>
      <Notice tone="worse" icon="alert-circle" title={t('title')} message={t('message')} />
      <Inline wrap>
        <View style={styles.choice}>
          <Button variant="danger" label={t('confirm')} onPress={onDiscard} />
        </View>
        <View style={styles.choice}>
          <Button variant="secondary" label={t('cancel')} onPress={onKeep} />
        </View>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
