import type { ModelRequest } from '@dawnline/core/records/assistant';
import type { PlanInput } from '@dawnline/server/assistant/model/planner';
import { planOf, type Plan } from '@dawnline/server/assistant/plan';
import { readQuestion } from '@dawnline/server/assistant/reader/read-question';
import type { Behaviour } from './behaviours';

/** Requests for advice, which a real model would answer with the day's overview. */
const OPEN_QUESTION =
  /(improve|boost|advice|tips|recommend|suggest).*(train|recover|sleep|hrv|workout|fitness|today)/i;

function planFor({ question, today, habits, earlier }: PlanInput): Plan {
  const last = earlier.at(-1)?.plan;
  const previous = last ? planOf(last.kind, last) : null;
  const plan = readQuestion(question, { today, habits, previous });
  return plan.kind === 'unclear' && OPEN_QUESTION.test(question) ? planOf('overview') : plan;
}

function reworded(fact: string): string {
  return fact
    .replace(/^Your average ([^“]+?) was/, 'Your $1 averaged')
    .replace(/^Your total ([^“]+?) was/, 'Your total $1 came in at')
    .replace(/^That is/, 'That’s');
}

const MISTAKES: Partial<Record<Behaviour, (sentence: string) => string>> = {
  inventsNumber: (sentence) => sentence.replace(/\d+/, (digits) => String(Number(digits) + 14)),
  inventsDate: (sentence) => sentence.replace(/\d+ [A-Z][a-z]{2}\b/, '31 Feb'),
  inventsWorkout: (sentence) => sentence.replace(/\.$/, ', after your swim.'),
  flipsDirection: (sentence) =>
    sentence.replace(/higher|lower/, (word) => (word === 'higher' ? 'lower' : 'higher')),
  diagnoses: (sentence) => sentence.replace(/\.$/, ', so you have apnea.'),
  addsImage: (sentence) => `${sentence} ![](http://localhost/a)`,
};

/** The content of the scripted model's reply. */
export function scriptedReply(
  { purpose, input }: Pick<ModelRequest, 'purpose' | 'input'>,
  behaviour: Behaviour,
): string {
  const given = JSON.parse(input) as PlanInput & { facts: string[] };
  const spoil = MISTAKES[behaviour] ?? String;
  const json = JSON.stringify(
    purpose === 'plan' ? planFor(given) : { sentences: given.facts.map(reworded).map(spoil) },
  );
  if (behaviour === 'brokenJson') return json.slice(0, json.length / 2);
  return behaviour === 'thinksAloud' ? `<think>{hm}</think>\n\`\`\`json\n${json}\n\`\`\`` : json;
}
