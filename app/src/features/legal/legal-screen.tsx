import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { HeroCard } from '@/ui/hero-card';
import { Icon, type IconName } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { RecoveryFormula } from './recovery-formula';
import { RULE_FIGURES } from './rule-figures';

const SUMMARY_ICONS = {
  privacy: ['shield', 'eye-off', 'trash-2'],
  terms: ['user', 'info', 'log-out'],
  disclaimer: ['info', 'heart', 'phone'],
} satisfies Record<string, IconName[]>;

function Summary({ page }: { page: keyof typeof SUMMARY_ICONS }): ReactNode {
  const { t } = useTranslation();
  const points = t(`legal.${page}.summary`, { returnObjects: true });
  return (
    <HeroCard label={t('legal.inShort')}>
      {SUMMARY_ICONS[page].map((icon, index) => (
        <Inline key={icon} gap={14}>
          <Icon name={icon} color="ember" />
          <Text variant="strong" style={styles.point}>
            {points[index]}
          </Text>
        </Inline>
      ))}
    </HeroCard>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { page } = route.params;
  const { t } = useTranslation();
  const sections = t(`legal.${page}.sections`, { returnObjects: true, ...RULE_FIGURES });
  return (
    <Screen header={<BackHeader title={t(`legal.${page}.title`)} />}>
      {page === 'scores' ? <RecoveryFormula /> : <Summary page={page} />}
      {sections.map(({ heading, paragraphs }) => (
        <Stack key={heading} gap={8} style={styles.section}>
          <Text variant="heading" heading={2}>
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ point: { flex: 1 }, section: { marginTop: 14 } });
