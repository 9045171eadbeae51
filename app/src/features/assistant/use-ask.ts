import { assistantRoutes } from '@dawnline/core/api/assistant';
import { answerIdOf, type ChatMessage } from '@dawnline/core/records/assistant';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError } from '@/data/api/api-error';
import { useAccount } from '@/data/hooks/use-session';
import type { Account } from '@/data/session/account';
import { hasEditsToSend } from '@/data/store/outbox';

export interface Question {
  id: string;
  text: string;
}

export type Asking = UseMutationResult<void, Error, Question>;

/** The server must have the latest meals and privacy choices before it writes about them. */
export async function sendEditsFirst({ store, sync }: Account): Promise<void> {
  if (!(await store.read(hasEditsToSend))) return;
  await sync.run();
  if (await store.read(hasEditsToSend)) {
    throw new ApiError(sync.status.getState().failure ?? 'unreachable', null, 'Edits are unsent');
  }
}

/** Sending the same question again is safe: the server knows it by its id. */
export function useAsk(messages: ChatMessage[] = []): Asking {
  const account = useAccount();
  const asking = useMutation({
    mutationFn: async (body: Question) => {
      await sendEditsFirst(account);
      await account.api.call(assistantRoutes.askQuestion, { body });
      await account.sync.run();
    },
  });
  // Once the server has the question, the synced messages alone say how it stands.
  const { variables, isPending, isSuccess, reset } = asking;
  const answer = variables && messages.find(({ id }) => id === answerIdOf(variables.id));
  const isHandedOver = answer && !isPending && (isSuccess || answer.status === 'ready');
  useEffect(() => {
    if (isHandedOver) reset();
  }, [isHandedOver, reset]);
  return asking;
}
