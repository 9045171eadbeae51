import { getCalendars, getLocales } from 'expo-localization';
import { dateFormats } from './date-formats';
import { numberFormats } from './number-formats';

const [{ languageTag }] = getLocales();
const [{ uses24hourClock, firstWeekday }] = getCalendars();

/** Numbers, dates and the clock as this device writes them. */
export const format = {
  ...numberFormats(languageTag),
  ...dateFormats(languageTag, uses24hourClock),
};

const MONDAY = 1;

/** Counted from Sunday as 0, where the device counts from 1. */
export const FIRST_WEEKDAY = firstWeekday ? firstWeekday - 1 : MONDAY;
