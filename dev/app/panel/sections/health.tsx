import { useMutation, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useServices, useToday } from '@/data/hooks/use-device';
import { useSessionState } from '@/data/hooks/use-session';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { healthFileSchema } from '../../../health/contents';
import { endingOn, storeOfFile } from '../../../health/move-file';
import { NEW_PHONE } from '../../../health/phone';
import { scenario } from '../../health/browser-health';
import type { Scenario } from '../../health/scenario';

/** The file is kept in local storage, which holds 5 MB in all. */
const MAX_FILE_MB = 4.8;

type Choices = Record<string, Partial<Scenario>>;

function choicesFor({ asked }: Scenario): Record<string, Choices> {
  const working = { availability: 'ready', isLocked: false } as const;
  return {
    Store: { 'Apple Health': { store: 'healthKit' }, 'Health Connect': { store: 'healthConnect' } },
    Holds: {
      '10 nights': { nights: 10, file: null },
      '5 nights': { nights: 5, file: null },
      'Two years': { nights: 730, file: null },
      Empty: { nights: 0, file: null },
    },
    State: {
      Working: working,
      Locked: { ...working, isLocked: true },
      Missing: { ...working, availability: 'missing' },
      'Out of date (Android)': { ...working, store: 'healthConnect', availability: 'outdated' },
    },
    ...(asked.length > 0 && {
      Access: { Granted: { granted: asked }, Withdrawn: { granted: [] } },
    }),
  };
}

export function HealthSection(): ReactNode {
  const current = useStore(scenario);
  const account = useSessionState((state) => state.account);
  const queries = useQueryClient();
  const { timeZone } = useServices();
  const today = useToday();

  function change(changed: Partial<Scenario>): void {
    const isOtherPhone = (changed.store ?? current.store) !== current.store;
    scenario.setState(isOtherPhone ? { ...NEW_PHONE, file: null, ...changed } : changed);
    // The app is handed its health source once, as it starts.
    if (isOtherPhone) return location.reload();
    void account?.sync.refresh();
    void queries.invalidateQueries();
  }

  const load = useMutation({
    mutationFn: async (picked: File) => {
      const file = healthFileSchema.parse(JSON.parse(await picked.text()));
      const contents = await endingOn(today, file, timeZone());
      if (JSON.stringify(contents).length > MAX_FILE_MB * 1e6)
        throw new Error(
          `The preview holds up to ${MAX_FILE_MB} MB. Run a larger file through replay.`,
        );
      change({ store: storeOfFile(file), file: { name: picked.name, contents } });
    },
  });

  if (Platform.OS !== 'web')
    return <Text color="muted">This build reads the phone’s own health store.</Text>;
  return (
    <>
      {Object.entries(choicesFor(current)).map(([title, choices]) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ChipRow wrap>
            {Object.entries(choices).map(([label, changed]) => (
              <Chip
                key={label}
                label={label}
                selected={isEqual(current, { ...current, ...changed })}
                onPress={() => change(changed)}
              />
            ))}
          </ChipRow>
        </Fragment>
      ))}
      <SectionLabel>Load a file</SectionLabel>
      <Text variant="small" color="muted">
        {current.file
          ? `The store holds ${current.file.name}.`
          : 'JSON in either library’s shape (see docs/sources.md). It is moved by whole days so that its last night ends today.'}
      </Text>
      <Text variant="small">
        <input
          type="file"
          accept=".json"
          aria-label="Health store file"
          onChange={({ target }) => target.files?.[0] && load.mutate(target.files[0])}
        />
      </Text>
      {load.error && (
        <Text color="worse">
          {load.error instanceof z.ZodError ? z.prettifyError(load.error) : load.error.message}
        </Text>
      )}
    </>
  );
}
