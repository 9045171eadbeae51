import { recoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { addDays } from '@dawnline/core/time/days';
import { instantInZone } from '@dawnline/core/time/zones';
import { MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import { whyNoScore } from '@/features/today/today-state';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { BAND_COLORS, LIGHT, heroPalette } from '@/ui/palette';
import type { GlanceFace, GlanceSnapshot } from './snapshot';

const { t } = i18n;
const { hero, ink, muted, inset, emberLine } = heroPalette(LIGHT);
const LOOK = { colors: { background: hero, ink, muted, track: inset }, link: 'dawnline://' };

type Ring = Pick<GlanceFace, 'score' | 'fraction' | 'ringColor' | 'status' | 'line'>;

function emptyRing(status: string): Ring {
  return { score: t('glance.missing'), fraction: 0, ringColor: muted, status, line: status };
}

function filledRing(ring: Omit<Ring, 'line'>): Ring {
  return { ...ring, line: t('glance.line', ring) };
}

function ringOf(summary: DailySummary): Ring {
  const { recovery, baselineNights: nights } = summary;
  if (recovery !== null) {
    const band = recoveryBand(recovery);
    return filledRing({
      score: format.number(recovery),
      fraction: recovery / 100,
      ringColor: BAND_COLORS[band],
      status: t(`bands.${band}`),
    });
  }
  if (nights === 0 || whyNoScore(summary, ['hrv']) === 'missingToday') {
    return emptyRing(t('glance.noScore'));
  }
  return filledRing({
    score: t('glance.nights', { nights, needed: MIN_BASELINE_VALUES }),
    fraction: nights / MIN_BASELINE_VALUES,
    ringColor: emberLine,
    status: t('glance.building'),
  });
}

function faceOf(ring: Ring, summary?: DailySummary): GlanceFace {
  const { date, hrv = null, sleepMin = null } = summary ?? {};
  const heading = date ? format.date(date, 'medium') : t('common.appName');
  const figures = [
    { label: t('metrics.hrv'), value: hrv === null ? null : format.quantity(hrv, 'ms') },
    { label: t('metrics.sleep'), value: sleepMin === null ? null : format.duration(sleepMin) },
  ];
  const known = figures.flatMap(({ label, value }) => (value ? `${label} ${value}` : []));
  return {
    ...ring,
    heading,
    spoken: [heading, t('metrics.recovery'), ring.line, ...known].join(', '),
    figures: figures.map(({ label, value }) => ({ label, value: value ?? t('glance.missing') })),
  };
}

export function snapshotOf(summary: DailySummary, timeZone: string): GlanceSnapshot {
  return {
    ...LOOK,
    date: summary.date,
    expiresAt: instantInZone(addDays(summary.date, 1), 0, timeZone),
    current: faceOf(ringOf(summary), summary),
    outOfDate: faceOf(emptyRing(t('glance.outOfDate'))),
  };
}

export function signedOutSnapshot(): GlanceSnapshot {
  const face = faceOf(emptyRing(t('glance.signedOut')));
  return { ...LOOK, date: '', expiresAt: 0, current: face, outOfDate: face };
}
