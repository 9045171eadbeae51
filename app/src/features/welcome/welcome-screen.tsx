import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSessionState } from '@/data/hooks/use-session';
import { codeMessage } from '@/i18n/error-message';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { DawnPanel } from '@/ui/dawn-panel';
import { Headline } from '@/ui/headline';
import { Mark } from '@/ui/mark';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { PasskeyButtons } from '../passkeys/passkey-buttons';
import { LegalLinks } from './legal-links';

/** Below this window height, the full-size headline pushes the sign-in buttons out of view. */
const FULL_SIZE_MIN_HEIGHT = 660;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { isWide, fontScale } = useLayout();
  const isCompact = useWindowDimensions().height / fontScale < FULL_SIZE_MIN_HEIGHT;
  const endedBy = useSessionState((session) => session.endedBy);
  return (
    <Screen width="form" aside={<DawnPanel />}>
      <Stack gap={14} style={[styles.pitch, isCompact && styles.compactPitch]}>
        {!isWide && <Mark width={isCompact ? 84 : undefined} />}
        <Text variant="headline">{t('common.appName')}</Text>
        <Headline
          size={isCompact ? 'title' : 'display'}
          lead={t('welcome.lead')}
          rest={t('welcome.rest')}
        />
        <Text color="muted">{t('welcome.pitch')}</Text>
      </Stack>
      {endedBy !== null && <Notice icon="log-out" message={codeMessage(endedBy)} />}
      <PasskeyButtons>
        <Button
          variant="secondary"
          label={t('welcome.withEmail')}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
      </PasskeyButtons>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  compactPitch: { paddingTop: 12, paddingBottom: 0 },
});
