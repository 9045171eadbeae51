import { accountRoutes } from '@dawnline/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount, useSession, useUser } from '@/data/hooks/use-session';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { DawnPanel } from '@/ui/dawn-panel';
import { Headline } from '@/ui/headline';
import { IconTile } from '@/ui/icon';
import { Mark } from '@/ui/mark';
import { Screen } from '@/ui/screen';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { StepProblem } from './step-problem';

const POINTS = [
  { name: 'advice', icon: 'info' },
  { name: 'symptoms', icon: 'heart' },
  { name: 'data', icon: 'lock' },
] as const;

export function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>): ReactNode {
  const { t } = useTranslation();
  const { isWide, isNarrow } = useLayout();
  const { api } = useAccount();
  const { updateUser, signOut } = useSession();
  const hasAccepted = useUser().disclaimerAcceptedAt !== null;
  const accepting = useMutation({
    mutationFn: async () => updateUser(await api.call(accountRoutes.acceptDisclaimer)),
  });
  const leaving = useMutation({ mutationFn: signOut });

  // The acknowledgment may also arrive by sync, from another device.
  useEffect(() => {
    if (hasAccepted) navigation.replace('ConnectSources', { onboarding: true });
  }, [hasAccepted, navigation]);

  return (
    <Screen
      width="form"
      aside={<DawnPanel />}
      footer={
        <>
          <StepProblem error={accepting.error ?? leaving.error} />
          <Button
            label={t('welcome.disclaimer.accept')}
            busy={accepting.isPending}
            onPress={() => accepting.mutate()}
          />
          <Button
            small
            variant="plain"
            label={t('welcome.disclaimer.signOut')}
            onPress={() => leaving.mutate()}
          />
        </>
      }
    >
      <Stack gap={24} style={styles.points}>
        {!isWide && !isNarrow && <Mark width={84} />}
        <Headline
          size="title"
          lead={t('welcome.disclaimer.lead')}
          rest={t('welcome.disclaimer.rest')}
        />
        {POINTS.map(({ name, icon }) => (
          <Inline key={name} gap={14} style={styles.point}>
            <IconTile name={icon} tone="ember" />
            <Stack gap={2} style={styles.words}>
              <Text variant="strong">{t(`welcome.disclaimer.${name}.title`)}</Text>
              <Text color="muted">{t(`welcome.disclaimer.${name}.text`)}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  points: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  point: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
