import type { SleepStage } from '@dawnline/core/records/sleep';
import type { RecoveryBand } from '@dawnline/core/recovery/score';

export const LIGHT = {
  canvas: '#faf9f6',
  surface: '#ffffff',
  inset: '#f2f1ee',
  /** The chosen part of an inset control. */
  raised: '#ffffff',
  hero: '#131315',
  ink: '#111113',
  muted: '#68686f',
  onInk: '#ffffff',
  hairline: '#e6e4df',
  /** The edge of a control that has no other shape to know it by. */
  outline: '#8c8b8e',
  scrim: '#11111373',
  ember: '#bf3908',
  emberLine: '#ff6a33',
  emberSoft: '#fcebe3',
  onEmber: '#ffffff',
  better: '#137a3f',
  betterSoft: '#e3f8ec',
  worse: '#c81e45',
  worseSoft: '#fdeaee',
  caution: '#855a00',
  cautionSoft: '#fdf2d8',
};

export type Palette = typeof LIGHT;
export type ColorRole = keyof Palette;

export const DARK: Palette = {
  canvas: '#0b0b0d',
  surface: '#141417',
  inset: '#1e1e22',
  raised: '#34343a',
  hero: '#1a1a1e',
  ink: '#f7f7f8',
  muted: '#a3a3ab',
  onInk: '#111113',
  hairline: '#29292e',
  outline: '#6c6c74',
  scrim: '#000000a6',
  ember: '#ff7a45',
  emberLine: '#ff6a33',
  emberSoft: '#2e1810',
  onEmber: '#111113',
  better: '#4ade8c',
  betterSoft: '#182f23',
  worse: '#ff7590',
  worseSoft: '#371a22',
  caution: '#f7c250',
  cautionSoft: '#342a16',
};

/** A hero card is dark in both schemes, so what sits on it takes these roles. */
export function heroPalette({ hero }: Palette): Palette {
  return { ...DARK, canvas: hero, surface: hero, hero, inset: '#2b2b2f', muted: '#a6a6ae' };
}

export const TONES = {
  neutral: { text: 'ink', fill: 'inset' },
  better: { text: 'better', fill: 'betterSoft' },
  worse: { text: 'worse', fill: 'worseSoft' },
  caution: { text: 'caution', fill: 'cautionSoft' },
  ember: { text: 'ember', fill: 'emberSoft' },
} as const satisfies Record<string, { text: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;

export const BAND_COLORS = {
  red: '#f43f5e',
  amber: '#f5b324',
  green: '#34d27b',
} as const satisfies Record<RecoveryBand, string>;

export const STAGE_COLORS: Record<SleepStage, string> = {
  awake: '#ff9566',
  rem: '#5fd4f4',
  light: '#5b8cff',
  deep: '#8f6bff',
  unstaged: '#8e9bc4',
};

/** What a chart draws around its main line, always on a hero card. */
export const CHART_COLORS = {
  baseline: '#45454b',
  smoothed: DARK.emberLine,
  habit: '#b79cff',
  dailyLoad: '#5b8cff',
  chronic: '#5fd4f4',
  activeEnergy: '#5fd4f4',
  target: '#f7f7f8',
  sourceChanged: '#f7c250',
};

export const SUN_COLORS = { top: '#ffb066', bottom: '#f4501e' };
