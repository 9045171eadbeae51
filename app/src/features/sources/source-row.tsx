import type { Provider } from '@dawnline/core/sources/providers';
import { useNavigation, useRoute } from '@react-navigation/native';
import isMatch from 'lodash/isMatch.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/ui/bar';
import { Button, type Action } from '@/ui/button';
import { RowCard } from '@/ui/row';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { SOURCE_ICONS } from './source-icons';
import { StatusPill, type SourceStatus } from './status-pill';

export interface SourceNoteProps {
  note?: string;
  /** From 0 to 1. */
  progress?: number | null;
  /** The way out of a problem. */
  remedy?: Action & { accessibleName?: string };
  busy?: boolean;
}

interface Props extends SourceNoteProps {
  provider: Provider;
  name: string;
  subtitle: string;
  status: SourceStatus;
  /** While not connected, the row and its Connect button do this. Otherwise it opens the source's page. */
  onConnect?: () => void;
  /** What it gave earlier is still here, so the row opens its page even while not connected. */
  hasHistory?: boolean;
  /** In place of the status, for a source that cannot be connected. */
  trailing?: ReactNode;
}

export function SourceNote({ note, progress, remedy, busy }: SourceNoteProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
      {progress != null && <ProgressBar label={t('sources.store.importing')} fraction={progress} />}
      {remedy && <Button {...remedy} busy={busy} />}
    </>
  );
}

export function SourceRow({
  provider,
  name,
  subtitle,
  status,
  onConnect,
  hasHistory,
  trailing,
  ...below
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const isBesideItsPage = isMatch(params, { provider });
  const { isNarrow } = useLayout();
  const connect = status === 'notConnected' ? onConnect : undefined;
  const pill = trailing ?? (!connect && <StatusPill status={status} />);
  return (
    <RowCard
      selected={isBesideItsPage}
      icon={SOURCE_ICONS[provider]}
      title={name}
      subtitle={subtitle}
      onPress={
        connect && !hasHistory
          ? () => !below.busy && connect()
          : () => navigation.navigate('SourceDetail', { provider })
      }
      trailing={pill && <Inline style={isNarrow && styles.ownLine}>{pill}</Inline>}
      action={
        connect && (
          <Button
            small
            variant="secondary"
            label={t('sources.connect')}
            accessibleName={t('sources.connectName', { name })}
            busy={below.busy}
            onPress={connect}
          />
        )
      }
    >
      {!isBesideItsPage && (below.note ?? below.progress ?? below.remedy) != null && (
        <SourceNote {...below} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%', marginTop: 4 } });
