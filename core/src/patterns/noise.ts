/** How a body signal moves on its own: a level that wanders, plus noise that lingers for days. */
export interface NoiseModel {
  /** The correlation of one day's noise with the next. */
  carryOver: number;
  /** The variance that the level gains in a day, as a share of the noise's. */
  drift: number;
}

export const NOISE_MODELS: NoiseModel[] = [0, 0.2, 0.4, 0.6, 0.75, 0.9].flatMap((carryOver) =>
  [0, 0.003, 0.02, 0.1].map((drift) => ({ carryOver, drift })),
);

interface Step {
  carried: number;
  gain: number;
  scale: number;
}

/** The steps of a Kalman filter over these day numbers, so gaps are allowed and cost is linear. */
export function filterSteps({ carryOver, drift }: NoiseModel): (day: number) => Step {
  // Level and noise add up to the value seen, so one number holds the uncertainty of both.
  let uncertainty = 0;
  let previousDay: number | undefined;
  return (day) => {
    const gap = day - (previousDay ?? day);
    const carried = gap === 0 ? 0 : carryOver ** gap;
    const levelVariance = uncertainty + drift * gap;
    const noiseVariance = 1 + carried * carried * (uncertainty - 1);
    const covariance = -carried * uncertainty;
    const variance = levelVariance + 2 * covariance + noiseVariance;
    const gain = (levelVariance + covariance) / variance;
    uncertainty = levelVariance - gain * gain * variance;
    previousDay = day;
    return { carried, gain, scale: Math.sqrt(variance) };
  };
}

/** Gives, for each value in turn, the part that earlier days did not predict, at unit variance. */
export function whitener(): (value: number, step: Step) => number {
  let level = 0;
  let noise = 0;
  return (value, { carried, gain, scale }) => {
    const surprise = value - level - carried * noise;
    level += gain * surprise;
    noise = value - level;
    return surprise / scale;
  };
}
