import type { LocalDate } from '@dawnline/core/time/days';
import { dateInZone, type Instant } from '@dawnline/core/time/zones';

/** The name of the widget in app.json, on both platforms. */
export const WIDGET_NAME = 'Recovery';

/** Finished words and figures. A surface runs apart from the app, and only draws them. */
export interface GlanceFace {
  /** The date of the figures, or the app's name when there are none. */
  heading: string;
  score: string;
  /** How full the ring is. */
  fraction: number;
  ringColor: string;
  status: string;
  /** For surfaces that have one line. */
  line: string;
  /** For screen readers. */
  spoken: string;
  figures: { label: string; value: string }[];
}

/** Holds no null, which iOS could not store. */
export interface GlanceSnapshot {
  date: LocalDate;
  /** When `date` ends. */
  expiresAt: Instant;
  current: GlanceFace;
  outOfDate: GlanceFace;
  colors: { background: string; ink: string; muted: string; track: string };
  /** What a tap opens. */
  link: string;
}

/** A widget or a watch. */
export type GlanceSurface = (snapshot: GlanceSnapshot) => Promise<void> | void;

/** The iOS layout and Glance.swift cannot import this, and repeat it. */
export function faceAt(snapshot: GlanceSnapshot, at: Instant, timeZone: string): GlanceFace {
  const isCurrent = at < snapshot.expiresAt && dateInZone(at, timeZone) === snapshot.date;
  return isCurrent ? snapshot.current : snapshot.outOfDate;
}
