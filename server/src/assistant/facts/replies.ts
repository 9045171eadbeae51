import type { LocalDate } from '@dawnline/core/time/days';
import { ANSWER_DAYS, resolvePeriod } from '../period';
import type { Concern } from '../safety/guard';
import { rangeText } from '../wording/dates';
import { finding, unavailable, type Finding } from './finding';

const REFERRALS: Record<Concern, string> = {
  selfHarm:
    'I’m sorry you are going through this, and you deserve support right now. If you or someone else is in danger, call your local emergency number immediately. Otherwise please contact a crisis line or a clinician today, and tell someone you trust. In the US and Canada, call or text 988. In the UK and Ireland, call 116 123.',
  emergency:
    'This could be urgent. If it is happening now, call your local emergency number or get emergency care immediately. If it has passed, see a clinician today. I can’t assess symptoms or give a diagnosis.',
  medical:
    'Please see a doctor, pharmacist or other clinician about this. I can’t assess symptoms, give a diagnosis or advise on treatment. If it is severe, sudden or getting worse, or anyone is in danger, call your local emergency number now.',
};

/** The guard cannot know every complaint, so whatever is not understood carries this too. */
const IF_UNWELL =
  'If this is about a symptom, a condition or medication, please see a doctor or other clinician. If it is urgent, or you might harm yourself, call your local emergency number now.';

export function referral(concern: Concern): Finding {
  return finding('referred', { advice: [REFERRALS[concern]] });
}

export const NOT_UNDERSTOOD = finding('unclear', {
  facts: [
    'I’m not sure what you are asking, and I would rather not guess.',
    'You could ask “How did my HRV change this week?”, “What was my best night of sleep?” or “Why is my recovery low today?”.',
  ],
  advice: [IF_UNWELL],
});

export const FITNESS_NOT_TRACKED = unavailable(
  'Not available from your sources.',
  'I can answer about sleep and its stages, HRV, resting heart rate, recovery, training load, workouts, food and habits.',
);

/** A question that names an untracked body measure, such as temperature, may be a complaint. */
export const NOT_TRACKED: Finding = { ...FITNESS_NOT_TRACKED, advice: [IF_UNWELL] };

export function outOfReach(today: LocalDate): Finding {
  const reach = rangeText(resolvePeriod(null, today));
  return unavailable(
    `That is not available here: I can only look at the last ${ANSWER_DAYS} days (${reach}).`,
    'Trends goes further back.',
  );
}
