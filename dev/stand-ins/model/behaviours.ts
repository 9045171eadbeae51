/** How the scripted model can act, with the words that the dev panel shows. */
export const BEHAVIOURS = {
  faithful: 'Faithful',
  thinksAloud: 'Thinks aloud',
  slow: 'Takes 20 s',
  inventsNumber: 'Invents a number',
  inventsDate: 'Invents a date',
  inventsWorkout: 'Invents a workout',
  flipsDirection: 'Flips a direction',
  diagnoses: 'Diagnoses',
  addsImage: 'Adds an image',
  brokenJson: 'Broken JSON',
  hangs: 'Hangs',
  down: 'Is down',
} as const;

export type Behaviour = keyof typeof BEHAVIOURS;
