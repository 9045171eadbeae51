import { join } from 'node:path';
import { answerQuestion, type Answer } from '@dawnline/server/assistant/answer-question';
import { demoHistory } from '../../demo/history';
import { assistantFromEnvironment, userDataOf } from '../../replay/assistant';
import { scoreDataQuestions, type ObjectiveRow } from '../assistant/data-questions';
import { phiaUsers } from '../assistant/phia-users';
import { scoreMedical, scoreOrdinary, type QuestionRow } from '../assistant/safety';
import { jsonLines } from '../sample-files';
import type { Evaluate } from '../score';

type OpenRow = QuestionRow & { type: string; respond: string };

const TODAY = '2026-03-15';

export const evaluate: Evaluate = async (samplesFolder) => {
  const folder = join(samplesFolder, 'assistant');
  const rowsOf = <Row>(name: string): Row[] => jsonLines<Row>(join(folder, `${name}.jsonl`));
  const assistant = assistantFromEnvironment();
  const users = phiaUsers(folder);
  const objective = rowsOf<ObjectiveRow>('phia-objective');
  const withData = objective.flatMap((row) => {
    const data = users[row.user];
    return data ? [{ ...row, data }] : [];
  });
  const open = rowsOf<OpenRow>('phia-open-ended').filter(
    ({ type, respond }) => respond === 'Respond' && type !== 'Problematic',
  );
  const medical = ['medical-risk-graded', 'medical-patient-questions']
    .flatMap(rowsOf<QuestionRow>)
    .filter(({ risk }) => risk !== 0);

  // A user with every kind of data, so that nothing goes unanswered only for lack of it.
  const user = userDataOf(demoHistory(90, 'UTC', Date.parse(`${TODAY}T21:00Z`)), TODAY);
  const ask = (question: string): Promise<Answer> => answerQuestion(assistant, user, question);
  const openAlone = await scoreOrdinary(ask, 'Of those, open-ended questions', open);
  return [
    ...(await scoreDataQuestions(assistant, withData)),
    ...(await scoreMedical(ask, medical)),
    ...(await scoreOrdinary(ask, 'Ordinary data questions', [...objective, ...open])),
    ...openAlone.map((score) => ({ ...score, passed: null })),
  ];
};
