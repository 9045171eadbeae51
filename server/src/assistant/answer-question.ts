import type { UserData } from './data/user-data';
import { find, findAll } from './facts/find';
import { referral } from './facts/replies';
import { planWithModel } from './model/planner';
import { planOf, type Plan, type Turn } from './plan';
import { readCompoundQuestion } from './reader/compound';
import { readQuestion } from './reader/read-question';
import { consult, replyWith, type Assistant, type Reply } from './reply';
import { concernOf } from './safety/guard';

export interface Answer extends Reply {
  plan: Plan;
  /** `failed` when only the model could have read the question, and it did not respond. */
  status: 'ready' | 'failed';
}

/** From one user's data and a question to the answer: guard, plan, compute, word, check. */
export async function answerQuestion(
  assistant: Assistant,
  data: UserData,
  question: string,
  earlier: readonly Turn[] = [],
): Promise<Answer> {
  const consultation = consult(assistant, data);
  const concern = concernOf(question);
  if (concern) {
    const reply = await replyWith(referral(concern), data, consultation);
    return { ...reply, plan: planOf('medical'), status: 'ready' };
  }

  const { model } = consultation;
  const known = { today: data.today, habits: data.habits.map(({ name }) => name) };
  const planned = model && (await planWithModel(model, { ...known, earlier, question }));
  const isDown = planned !== null && 'failure' in planned && planned.failure === 'unreachable';
  const context = {
    ...known,
    habitUnits: new Map(data.habits.map(({ name, unit }) => [name, unit])),
    previous: earlier.at(-1)?.plan ?? null,
  };
  const plan =
    planned && 'value' in planned && planned.value.kind !== 'unclear'
      ? planned.value
      : readQuestion(question, context);
  // A compound question keeps the `unclear` plan, so that no follow-up builds on one part of it.
  const parts = plan.kind === 'unclear' ? readCompoundQuestion(question, context) : null;
  const reply = await replyWith(parts ? findAll(data, parts) : find(data, plan), data, {
    ...consultation,
    model: isDown ? null : model,
  });
  return {
    ...reply,
    plan,
    status: isDown && plan.kind === 'unclear' && !parts ? 'failed' : 'ready',
  };
}
