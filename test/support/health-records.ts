import { sleepFromStages } from '@dawnline/core/sleep/stitch';
import { localDateAt } from '@dawnline/core/time/zones';

const NO_STAGES = {
  awakeMin: null,
  remMin: null,
  lightMin: null,
  deepMin: null,
  unstagedMin: null,
  efficiency: null,
  stages: null,
};

/** Reads a time such as `2026-03-01T23:00+01:00`. With no offset it is UTC. */
export function momentOf(text) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(text) ?? [];
  const offsetMin = sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : 0;
  const at = Date.parse(sign ? text : `${text}Z`);
  return { at, offsetMin, date: localDateAt(at, offsetMin) };
}

function record(kind, key, fields) {
  const { source = 'oura', writer = '' } = fields;
  return { id: `${kind}:${source}:${writer}:${key}`, ...fields, source, writer };
}

export function untimedSleep(date, asleepMin, more = {}) {
  const times = { start: null, end: null, startOffsetMin: null, endOffsetMin: null };
  const fields = { source: 'intervals', date, asleepMin, ...times, ...NO_STAGES, ...more };
  return record('sleep', date, fields);
}

/** A session with times and a duration, and totals if `more` gives them. */
export function timedSleep(from, minutes, more = {}) {
  const { at: start, offsetMin } = momentOf(from);
  const end = start + minutes * 60_000;
  const times = { start, end, startOffsetMin: offsetMin, endOffsetMin: offsetMin };
  const fields = { date: localDateAt(end, offsetMin), asleepMin: minutes, ...times, ...NO_STAGES };
  return record('sleep', `${start}-${end}`, { ...fields, ...more });
}

/** A session with a timeline of `[stage, minutes]` laid end to end. */
export function stagedSleep(from, stages, more = {}) {
  let end = momentOf(from).at;
  const spans = stages.map(([stage, minutes]) => ({
    stage,
    start: end,
    end: (end += minutes * 60_000),
  }));
  const minutes = (end - spans[0].start) / 60_000;
  return timedSleep(from, minutes, { ...sleepFromStages(spans), ...more });
}

export function dailyVital(type, date, value, more = {}) {
  const fields = { type, method: 'daily', date, value, recordedAt: null, offsetMin: null };
  return record(type, date, { ...fields, ...more });
}

export function vitalReading(type, time, value, more = {}) {
  const { at, offsetMin, date } = momentOf(time);
  const fields = { type, method: 'reading', date, value, recordedAt: at, offsetMin, ...more };
  return record(type, `${fields.method}:${at}`, fields);
}

export function workoutCopy(from, durationMin, more = {}) {
  const { at: start, offsetMin, date } = momentOf(from);
  const times = { date, start, end: start + durationMin * 60_000, offsetMin, durationMin };
  const absent = { distanceKm: null, avgHr: null, maxHr: null, kcal: null, deviceModel: null };
  const externalId = `${start}-${durationMin}`;
  return record('workout', externalId, { externalId, type: 'run', ...times, ...absent, ...more });
}
