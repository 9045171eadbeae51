import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { Link } from './use-link';

export function OtherAccountSheet({ link }: { link: Link }): ReactNode {
  const { t } = useTranslation();
  const { name, isOtherAccount, choose } = link;
  return (
    <Sheet
      visible={isOtherAccount}
      title={t('wearables.otherAccount.title', { name })}
      onClose={() => choose(null)}
      footer={
        <>
          <Button label={t('wearables.otherAccount.keep')} onPress={() => choose('keep')} />
          <Button
            label={t('wearables.otherAccount.remove')}
            variant="danger"
            onPress={() => choose('remove')}
          />
        </>
      }
    >
      <Text color="muted">{t('wearables.otherAccount.message', { name })}</Text>
    </Sheet>
  );
}
