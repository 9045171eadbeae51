import { SESSION_GAP_MS } from '@dawnline/core/sleep/stitch';
import { clusterSpans, type Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import flatten from 'lodash/flatten.js';
import groupBy from 'lodash/groupBy.js';
import { readEnergyDays, type Calendar } from './energy';
import { MAX_SESSION_MS, type Batch, type Sample } from './samples';
import type { HealthSource, Stream } from './source';

export interface WindowRead extends Batch {
  /** The store gave every sample that starts in this span. */
  covered: Span;
}

/** The samples from an instant on, and all of a night that began before it. */
export function samplesFrom(from: Instant, stream: Stream, samples: Sample[]): Sample[] {
  if (stream !== 'sleep') return samples.filter(({ start }) => start >= from);
  const nights = Object.values(groupBy(samples, 'writer')).flatMap((own) =>
    clusterSpans(own, SESSION_GAP_MS),
  );
  return flatten(nights.filter((night) => night.some(({ end }) => end >= from)));
}

/** One stream over a span, in whole nights and whole days. Null if the store refuses it. */
export async function readWindow(
  source: HealthSource,
  stream: Stream,
  span: Span,
  calendar: Calendar,
): Promise<WindowRead | null> {
  if (stream === 'energy') return readEnergyDays(source, span, calendar);
  // The stores select by a sample's start, and a night may have begun well before the span.
  const start = span.start - (stream === 'sleep' ? MAX_SESSION_MS : 0);
  const batch = await source.read(stream, { start, end: span.end });
  return (
    batch && { ...batch, samples: samplesFrom(span.start, stream, batch.samples), covered: span }
  );
}
