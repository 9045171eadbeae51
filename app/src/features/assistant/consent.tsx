import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Row, RowCard, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

const PROMISES = [
  ['computed', 'check-circle'],
  ['shared', 'eye'],
  ['never', 'shield'],
] as const;

export function AiPromises(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PROMISES.map(([promise, icon]) => (
        <Row
          key={promise}
          icon={icon}
          title={t(`assistant.consent.${promise}`)}
          subtitle={t(`assistant.consent.${promise}Detail`)}
        />
      ))}
    </RowGroup>
  );
}

export function Consent(props: { header: ReactNode; onDecline: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now } = useServices();
  const save = useSaveSettings();
  return (
    <Screen
      header={props.header}
      footer={
        <>
          <Button
            label={t('assistant.consent.agree')}
            onPress={() => save({ aiConsentAt: now() })}
          />
          <Button
            variant="secondary"
            label={t('assistant.consent.decline')}
            onPress={props.onDecline}
          />
        </>
      }
    >
      <HeroCard label={t('assistant.consent.label')}>
        <Text variant="headline">{t('assistant.consent.question')}</Text>
      </HeroCard>
      <AiPromises />
      <RowCard
        chevron
        icon="sliders"
        title={t('assistant.privacy.title')}
        onPress={() => navigation.navigate('AiPrivacy')}
      />
    </Screen>
  );
}
