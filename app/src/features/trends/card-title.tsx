import type { ReactNode } from 'react';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** The read-out has one line of its own, so that scrubbing never moves the chart beneath. */
export function CardTitle({ title, readOut }: { title: string; readOut: string }): ReactNode {
  return (
    <Stack gap={4}>
      <Text variant="label" color="muted" heading={2}>
        {title}
      </Text>
      <Text variant="smallStrong" numberOfLines={1} adjustsFontSizeToFit>
        {readOut}
      </Text>
    </Stack>
  );
}
