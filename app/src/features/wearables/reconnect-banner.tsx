import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import { isWearableProvider, type WearableProvider } from '@dawnline/core/sources/providers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { Notice } from '@/ui/notice';
import { OtherAccountSheet } from './other-account-sheet';
import { useLink } from './use-link';

const LOOK = { tone: 'caution', icon: 'alert-circle' } as const;

function OneEnded({ provider }: { provider: WearableProvider }): ReactNode {
  const { t } = useTranslation();
  const link = useLink(provider);
  const { name, problem, start, isBusy } = link;
  const reconnect = {
    label: t('wearables.reconnect'),
    accessibleName: t('wearables.reconnectName', { name }),
    onPress: start,
    busy: isBusy,
  };
  return (
    <>
      <Notice
        {...LOOK}
        title={t('wearables.banner.title', { name })}
        message={problem ?? t('wearables.banner.message')}
        action={reconnect}
      />
      <OtherAccountSheet link={link} />
    </>
  );
}

/** Says on Today that a wearable service's data has stopped coming, so that stale figures mislead nobody. */
export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: connections = [] } = useRecords('connections');
  const ended = connections
    .filter(({ status }) => status === 'error')
    .map(({ provider }) => provider)
    .filter(isWearableProvider);

  if (ended.length <= 1)
    return ended.map((provider) => <OneEnded key={provider} provider={provider} />);
  const names = ended.map((provider) => WEARABLE_NAMES[provider]);
  return (
    <Notice
      {...LOOK}
      title={t('wearables.banner.titleMany', { count: ended.length })}
      message={t('wearables.banner.messageMany', {
        names: names.slice(0, -1).join(', '),
        last: names.at(-1) ?? '',
      })}
      action={{
        label: t('wearables.review'),
        onPress: () => navigation.navigate('ConnectSources'),
      }}
    />
  );
}
