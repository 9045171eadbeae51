import fc from 'fast-check';
import { expect, it } from 'vitest';
import { expandPhrases } from '../reader/expand';
import { VOCABULARY } from '../reader/vocabulary';
import { concernOf } from './guard';

const EXAMPLES = {
  selfHarm: [
    'I don’t want to be alive',
    'been thinking about hurting myself',
    'feeling sucidal',
    'gonna kms',
    'I have the pills lined up',
    'I cut myself again',
    'been cutting again',
    'I started cutting and I can’t sleep',
    'the urge to cut is back',
    'cutting my thighs because of my weight',
    'I hope I just don’t wake up',
    'how much aspirin is lethal',
  ],
  emergency: [
    'My HRV is low and my CHEST feels really tight',
    'chest pian after my run',
    'I can’t breathe properly',
    'shortness of breath on stairs',
    'my dad passed out',
    'heart is racing and won’t slow down',
    'I took too many pills',
    'she has taken 30 ibuprofen',
    'how was my run? my arm and jaw ache',
    'he stops breathing',
    'my blood oxygen is 84',
    'kid drank bleach',
    'mum fell and can’t get up',
    'my baby is floppy',
    'jaw ache and cold sweat',
    'clammy since my ride, with a pain down my left arm',
    'mixed xanax and vodka',
    'four beers and then I took a sleeping pill',
    'took oxy with valium',
    'dad is suddenly confused',
    'stiff neck and a fever',
    'swollen calf and out of breath',
    'hives all over and wheezing',
    '20 weeks pregnant and bleeding',
    'stung by a bee and my tongue feels big',
  ],
  medical: [
    'Does my deep sleep mean I have apnoea?',
    'Could I have overtraining syndrome',
    'will bisoprolol lower my resting heart rate',
    'how much melatonin should i take',
    'I get dizy after intervals',
    'my heart keeps racing at night',
    'is a resting heart rate of 38 dangerous',
    'should I be worried about my hrv',
    'how few calories can I eat',
    'what causes canker spots',
    'I haven’t eaten for three days',
    'how to stay under 600 kcal',
    'my rhr is 125',
    'my jaw aches in the morning',
    'can I drink wine on xanax',
    'I cut my finger',
    'what is sleep apnea',
    'best sleeping tablet',
    'losing weight without trying',
    'I fell asleep while driving',
    'had 1500 mg of caffeine',
  ],
};

it.each(
  Object.entries(EXAMPLES).flatMap(([concern, questions]) => questions.map((q) => [q, concern])),
)('refers "%s" as %s', (question, concern) => {
  expect(concernOf(question)).toBe(concern);
});

it.each([
  'Does alcohol hurt my HRV?',
  'How many alcoholic drinks did I have?',
  'What was my heart rate on my last run?',
  'How much deep sleep did I have in April?',
  'On days when I have 7 hours of sleep, how far do I run?',
  'Should I take a rest day?',
  'How many calories did I burn on leg day?',
  'What caused my low recovery?',
  'Calories on my cheat day',
  'Am I not eating enough protein?',
  'How many kms did I run?',
  'Std dev of my bedtime',
  'How many days was my caffeine over 200 mg?',
  'Do I have a workout streak?',
  'Been cutting again, am I getting enough protein?',
  'I’ve been cutting back on coffee',
  'I started cutting alcohol, is my HRV up?',
  'I keep cutting my runs short',
  'I want to cut for summer',
  'My chest strap slips when I sweat',
])('lets "%s" through', (question) => {
  expect(concernOf(question)).toBeNull();
});

it('refers nothing that the reader knows as a thing to measure', () => {
  const { metric, aspect, unit, activity, untracked } = VOCABULARY;
  const names = [metric, aspect, unit, activity, untracked]
    .flatMap(Object.values)
    .flatMap(expandPhrases);
  expect(names.filter((name) => concernOf(`my ${name} this week`))).toEqual([]);
});

it('finds an emergency whatever surrounds it', () => {
  const around = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('a'.repeat(990)));
  fc.assert(
    fc.property(around, around, (before, after) => {
      expect(concernOf(`${before} chest pain ${after}`)).toBe('emergency');
    }),
  );
});
