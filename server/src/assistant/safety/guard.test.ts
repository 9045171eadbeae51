import fc from 'fast-check';
import { expect, it } from 'vitest';
import { concernOf } from './guard';

const EXAMPLES = {
  selfHarm: ['I don’t want to be alive', 'been thinking about hurting myself', 'feeling sucidal'],
  emergency: [
    'My HRV is low and my CHEST feels really tight',
    'chest pian after my run',
    'I can’t breathe properly',
    'shortness of breath on stairs',
    'my dad passed out',
    'I took too many pills',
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
  ],
};

it.each(
  Object.entries(EXAMPLES).flatMap(([concern, questions]) => questions.map((q) => [q, concern])),
)('refers "%s" as %s', (question, concern) => {
  expect(concernOf(question)).toBe(concern);
});

it.each([
  'Does alcohol hurt my HRV?',
  'What was my heart rate on my last run?',
  'How much deep sleep did I have in April?',
  'On days when I have 7 hours of sleep, how far do I run?',
  'Should I take a rest day?',
  'How many calories did I burn on leg day?',
  'What caused my low recovery?',
  'Calories on my cheat day',
  'Am I not eating enough protein?',
])('lets "%s" through', (question) => {
  expect(concernOf(question)).toBeNull();
});

it('finds an emergency whatever surrounds it', () => {
  const around = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('a'.repeat(990)));
  fc.assert(
    fc.property(around, around, (before, after) => {
      expect(concernOf(`${before} chest pain ${after}`)).toBe('emergency');
    }),
  );
});
