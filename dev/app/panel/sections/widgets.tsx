import { useState, type ReactNode } from 'react';
import { useServices, useToday } from '@/data/hooks/use-device';
import { faceAt } from '@/glance/snapshot';
import { format } from '@/i18n/format';
import { HeroCard } from '@/ui/hero-card';
import { Ring } from '@/ui/ring';
import { Segmented } from '@/ui/segmented';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useDeliveries, type Delivery } from '../../stand-ins/glance-surfaces';

const MOMENTS = [
  { value: 'sent', label: 'As sent' },
  { value: 'midnight', label: 'After midnight' },
] as const;

interface CardProps extends Delivery {
  name: string;
  moment: (typeof MOMENTS)[number]['value'];
}

function DeliveryCard({ name, snapshot, sentAt, moment }: CardProps): ReactNode {
  const { timeZone } = useServices();
  const face = faceAt(snapshot, moment === 'sent' ? sentAt : snapshot.expiresAt, timeZone());
  const sent = (
    <Text variant="caption" color="muted">
      Sent {format.moment(sentAt, useToday())}
    </Text>
  );
  return (
    <HeroCard label={name} trailing={sent}>
      <Inline gap={16}>
        <Ring
          size={104}
          fraction={face.fraction}
          color={face.ringColor}
          label={`${name}: ${face.spoken}`}
        >
          <Text variant="value">{face.score}</Text>
        </Ring>
        <Stack gap={4}>
          <Text variant="label" color="muted">
            {face.heading}
          </Text>
          <Text variant="strong">{face.status}</Text>
          {face.figures.map(({ label, value }) => (
            <Text key={label} variant="small" color="muted">
              {label} {value}
            </Text>
          ))}
        </Stack>
      </Inline>
    </HeroCard>
  );
}

export function WidgetsSection(): ReactNode {
  const [moment, setMoment] = useState<CardProps['moment']>('sent');
  const deliveries = useDeliveries();
  return (
    <>
      <Segmented label="Shown" options={MOMENTS} value={moment} onChange={setMoment} />
      {Object.entries(deliveries).map(([name, delivery]) => (
        <DeliveryCard key={name} name={name} moment={moment} {...delivery} />
      ))}
    </>
  );
}
