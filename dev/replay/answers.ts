import type { Drafts } from '@dawnline/core/records/collections';
import { answerQuestion, type Answer } from '@dawnline/server/assistant/answer-question';
import { assistantFromEnvironment, userDataOf } from './assistant';
import type { ReplayCase } from './case';

export type ReportedAnswer = Pick<Answer, 'text' | 'sourcesUsed' | 'outcome'>;

/** Each question is a conversation of its own. */
export async function answersOf(records: Drafts, given: ReplayCase): Promise<ReportedAnswer[]> {
  const assistant = assistantFromEnvironment();
  const data = userDataOf(records, given.today);
  const answers: ReportedAnswer[] = [];
  for (const question of given.questions) {
    const { text, sourcesUsed, outcome } = await answerQuestion(assistant, data, question);
    answers.push({ text, sourcesUsed, outcome });
  }
  return answers;
}
