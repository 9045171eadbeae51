import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/ui/chip';
import { Text } from '@/ui/text';
import { BEHAVIOURS } from '../../../stand-ins/model/behaviours';
import { standInsUrl } from '../../addresses';

async function callModel(init?: RequestInit): Promise<string> {
  const response = await fetch(`${standInsUrl}/model/behaviour`, init);
  return ((await response.json()) as { behaviour: string }).behaviour;
}

export function ModelSection(): ReactNode {
  const current = useQuery({ queryKey: ['dev', 'model'], queryFn: () => callModel() });
  const { mutate } = useMutation({
    mutationFn: (behaviour: string) =>
      callModel({
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ behaviour }),
      }),
    onSuccess: () => current.refetch(),
  });
  return (
    <>
      <Text color="muted">
        How the scripted model acts. None of its mistakes should reach the chat. Set MODEL_URL and
        MODEL_NAME to use a real model instead.
      </Text>
      <ChipRow wrap>
        {Object.entries(BEHAVIOURS).map(([behaviour, label]) => (
          <Chip
            key={behaviour}
            label={label}
            selected={behaviour === current.data}
            onPress={() => mutate(behaviour)}
          />
        ))}
      </ChipRow>
    </>
  );
}
