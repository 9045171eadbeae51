import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RowCard } from '@/ui/row';
import { Text } from '@/ui/text';
import type { ReceivedMail } from '../../../stand-ins/mail-inbox';
import { standInsUrl } from '../../addresses';

const SHOWN_MAILS = 5;

export function MailSection(): ReactNode {
  const { data: mails = [] } = useQuery({
    queryKey: ['dev', 'mail'],
    queryFn: async () => (await (await fetch(`${standInsUrl}/mail`)).json()) as ReceivedMail[],
    staleTime: 0,
    refetchInterval: 1000,
  });
  if (mails.length === 0) {
    return <Text color="muted">No mail yet. Ask for a sign-in code with any address.</Text>;
  }
  return mails
    .slice(0, SHOWN_MAILS)
    .map(({ to, subject, code }, index) => (
      <RowCard
        key={index}
        title={to}
        subtitle={subject}
        trailing={<Text variant="value">{code}</Text>}
      />
    ));
}
