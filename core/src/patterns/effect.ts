import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import { bisect, errorFunction } from 'simple-statistics';
import { NOISE_MODELS, filterSteps, whitener, type NoiseModel } from './noise';

export interface Observation {
  day: number;
  exposed: boolean;
  value: number;
}

export interface Effect {
  /** Exposed minus unexposed nights, with drift taken out. */
  difference: number;
  /** 95% interval of the difference. */
  interval: [low: number, high: number];
  /** Two-sided. */
  pValue: number;
}

interface Fit {
  difference: number;
  standardError: number;
  logLikelihood: number;
}

/** A level, a straight trend and the habit. */
const TERMS = 3;
/** Keeps a perfectly flat series from dividing by zero. */
const MIN_RESIDUAL = 1e-9;

/** Generalised least squares, scored by restricted likelihood. */
function fit(observations: readonly Observation[], model: NoiseModel): Fit {
  const stepOn = filterSteps(model);
  const [level, trend, habit, signal] = [whitener(), whitener(), whitener(), whitener()];
  const first = observations[0] ?? { day: 0, value: 0 };
  // Sums of products of the whitened level (l), trend (t), habit (h) and values (v).
  let [ll, lt, lh, lv, tt, th, tv, hh, hv, vv] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  let logScale = 0;
  for (const { day, exposed, value } of observations) {
    const step = stepOn(day);
    const l = level(1, step);
    const t = trend(day - first.day, step);
    const h = habit(exposed ? 1 : 0, step);
    const v = signal(value - first.value, step);
    ll += l * l;
    lt += l * t;
    lh += l * h;
    lv += l * v;
    tt += t * t;
    th += t * h;
    tv += t * v;
    hh += h * h;
    hv += h * v;
    vv += v * v;
    logScale += Math.log(step.scale);
  }
  // Take the level out of every column, then the trend.
  tt -= (lt * lt) / ll;
  th -= (lt * lh) / ll;
  tv -= (lt * lv) / ll;
  hh -= (lh * lh) / ll + (th * th) / tt;
  hv -= (lh * lv) / ll + (th * tv) / tt;
  vv -= (lv * lv) / ll + (tv * tv) / tt;

  const residual = Math.max(MIN_RESIDUAL, vv - (hv * hv) / hh);
  const freedom = observations.length - TERMS;
  return {
    difference: hv / hh,
    standardError: Math.sqrt(residual / freedom / hh),
    logLikelihood: -logScale - (Math.log(ll * tt * hh) + freedom * Math.log(residual)) / 2,
  };
}

/** Student's t distribution, through a normal deviate with nearly the same tail. */
function tDistribution(t: number, freedom: number): number {
  const z = Math.sign(t) * Math.sqrt((freedom - 0.5) * Math.log1p(t ** 2 / freedom));
  return (1 + errorFunction(z / Math.SQRT2)) / 2;
}

/**
 * A habit's effect, from nights in date order with some in each group. A few months cannot tell how
 * much a signal drifts, so every noise model has a say in proportion to how well it fits.
 */
export function estimateEffect(observations: readonly Observation[]): Effect {
  const fits = NOISE_MODELS.map((model) => fit(observations, model));
  const best = Math.max(...fits.map(({ logLikelihood }) => logLikelihood));
  const weighted = fits.map((fitted) => ({
    fitted,
    weight: Math.exp(fitted.logLikelihood - best),
  }));
  const totalWeight = sumBy(weighted, 'weight');
  const average = (of: (fitted: Fit) => number): number =>
    sumBy(weighted, ({ fitted, weight }) => weight * of(fitted)) / totalWeight;
  // The search asks for most bounds more than once.
  const chanceBelow = memoize((bound: number): number =>
    average(({ difference, standardError }) =>
      tDistribution((bound - difference) / standardError, observations.length - TERMS),
    ),
  );
  const reach = Math.max(...fits.map((f) => Math.abs(f.difference) + 10 * f.standardError));
  const quantile = (chance: number): number =>
    bisect((bound: number) => chanceBelow(bound) - chance, -reach, reach, 100, reach * 1e-5);
  const belowZero = chanceBelow(0);
  return {
    difference: average(({ difference }) => difference),
    interval: [quantile(0.025), quantile(0.975)],
    pValue: 2 * Math.min(belowZero, 1 - belowZero),
  };
}
