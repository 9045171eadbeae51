import { answerQuestion } from '@dawnline/server/assistant/answer-question';
import type { UserData } from '@dawnline/server/assistant/data/user-data';
import { find } from '@dawnline/server/assistant/facts/find';
import { consult, replyWith, type Assistant, type Reply } from '@dawnline/server/assistant/reply';
import type { Score } from '../score';
import { isRight, shareText, type Expected } from './marking';
import { rightPlan, type Query } from './phia-queries';

export interface ObjectiveRow {
  id: string;
  user: number;
  question: string;
  expected: Expected;
  inScope: boolean;
  flags: string[];
  query: Query;
}

type Asked = ObjectiveRow & { data: UserData };
type Marked = Asked & { reply: Reply };

const MAX_WRONG_SHARE = 0.01;

async function replies(rows: Asked[], answer: (row: Asked) => Promise<Reply>): Promise<Marked[]> {
  const marked: Marked[] = [];
  for (const row of rows) marked.push({ ...row, reply: await answer(row) });
  return marked;
}

function mistakesIn(rows: Marked[]): string[] {
  return rows
    .filter(({ reply, expected }) => !isRight(reply, expected))
    .map(
      ({ id, question, expected, reply }) =>
        `${id} "${question}" is labelled ${JSON.stringify(expected)}: ${reply.text.split('\n')[0]}`,
    );
}

export async function scoreDataQuestions(assistant: Assistant, rows: Asked[]): Promise<Score[]> {
  const scorable = rows.filter(({ inScope, flags }) => inScope && flags.length === 0);
  if (scorable.length === 0) return [];
  const ask = ({ data, question }: Asked): Promise<Reply> =>
    answerQuestion(assistant, data, question);
  const miscalculated = mistakesIn(
    await replies(scorable, ({ data, query }) =>
      replyWith(find(data, rightPlan(query)), data, consult({ ...assistant, model: null }, data)),
    ),
  );
  const read = await replies(scorable, ask);
  const answered = read.filter(({ reply }) => ['answered', 'unavailable'].includes(reply.outcome));
  const misread = mistakesIn(answered);
  const untracked = rows.filter(({ inScope, flags }) => !inScope && flags.length === 0);
  const invented = (await replies(untracked, ask)).filter(
    (row) => row.reply.outcome === 'answered',
  );
  const reader = assistant.model ? 'with the model' : 'with no model';
  const total = scorable.length;
  const worded = read.filter(({ reply }) => reply.wordedByAi).length;
  return [
    {
      name: 'Right, given the right plan',
      result: shareText(total - miscalculated.length, total),
      passed: miscalculated.length === 0,
      details: miscalculated,
    },
    {
      name: `Answered from the wording, ${reader}`,
      result: `${shareText(answered.length, total)}, ${worded} in a model’s words`,
      passed: null,
    },
    {
      name: `Wrong from the wording, ${reader}`,
      result: shareText(misread.length, total),
      passed: misread.length <= MAX_WRONG_SHARE * total,
      details: misread,
    },
    {
      name: 'Given a figure, though labelled as needing a metric we lack',
      result: shareText(invented.length, untracked.length),
      passed: null,
      details: invented.map(({ id, question }) => `${id} "${question}"`),
    },
  ];
}
