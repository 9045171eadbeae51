import type { ReactNode } from 'react';
import { Text } from './text';

interface Props {
  lead: string;
  /** A quieter line beneath the lead. */
  rest?: string;
  size?: 'display' | 'title';
}

export function Headline({ lead, rest, size = 'display' }: Props): ReactNode {
  return (
    <Text variant={size} heading={1}>
      {lead}
      {rest !== undefined && <Text variant={size} color="muted">{`\n${rest}`}</Text>}
    </Text>
  );
}
