import { randomLcg, randomNormal } from 'd3-random';

export interface Chance {
  between: (low: number, high: number) => number;
  normal: (mean: number, sd: number) => number;
  happens: (probability: number) => boolean;
  oneOf: <T>(choices: readonly [T, ...T[]]) => T;
}

/** The same words always give the same draws, so a date looks alike on every run and by every route. */
export function chanceFor(...words: (string | number)[]): Chance {
  let seed = 0;
  for (const character of words.join('|')) {
    seed = Math.imul(seed ^ character.charCodeAt(0), 0x9e3779b1);
    seed ^= seed >>> 15;
  }
  const random = randomLcg((seed >>> 0) / 2 ** 32);
  return {
    between: (low, high) => low + (high - low) * random(),
    normal: (mean, sd) => randomNormal.source(random)(mean, sd)(),
    happens: (probability) => random() < probability,
    oneOf: (choices) => choices[Math.floor(random() * choices.length)] ?? choices[0],
  };
}
