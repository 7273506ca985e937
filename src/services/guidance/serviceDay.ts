/**
 * Converts an instant to a service day in Paris. Only UTC getters are used, so the device's time
 * zone has no effect. Summer time follows the European Union rule.
 */
import type { DayType } from '@/models/guidance';

export interface ServiceTime {
  dayType: DayType;
  /** In the unit of `ServiceSpan`. */
  minute: number;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SERVICE_DAY_START_MS = 3 * HOUR_MS;
const NIGHT_START_MINUTE = 22 * 60;

const MARCH = 2;
const OCTOBER = 9;
const DAY_TYPE_BY_WEEKDAY: Record<number, DayType | undefined> = {
  0: 'sunday',
  5: 'friday',
  6: 'saturday',
};

/** As MM-DD. */
const FIXED_HOLIDAYS = ['01-01', '05-01', '05-08', '07-14', '08-15', '11-01', '11-11', '12-25'];
/** Easter Monday, Ascension Day and Whit Monday. */
const HOLIDAY_DAYS_AFTER_EASTER = [1, 39, 50];

/** Clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getParisOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime =
    timeMs >= getClockChangeMs(year, MARCH) && timeMs < getClockChangeMs(year, OCTOBER);
  return (isSummerTime ? 2 : 1) * HOUR_MS;
}

/** The Sunday after the paschal full moon. Valid for 1900-2199. */
function getEasterMs(year: number): number {
  const moonDays = (19 * (year % 19) + 24) % 30;
  const fullMoon = new Date(Date.UTC(year, MARCH, 21 + (moonDays >= 28 ? moonDays - 1 : moonDays)));
  return fullMoon.getTime() + (7 - fullMoon.getUTCDay()) * DAY_MS;
}

/** `date` is midnight UTC of a calendar date. */
function isHoliday(date: Date): boolean {
  const daysAfterEaster = (date.getTime() - getEasterMs(date.getUTCFullYear())) / DAY_MS;
  return (
    FIXED_HOLIDAYS.includes(date.toISOString().slice(5, 10)) ||
    HOLIDAY_DAYS_AFTER_EASTER.includes(daysAfterEaster)
  );
}

/** A holiday runs like a Sunday, but keeps the late trains of a Friday or a Saturday night. */
function getDayType(date: Date, minute: number): DayType {
  const usualType = DAY_TYPE_BY_WEEKDAY[date.getUTCDay()] ?? 'weekday';
  if (!isHoliday(date)) return usualType;
  const hasLateTrains = usualType === 'friday' || usualType === 'saturday';
  return hasLateTrains && minute >= NIGHT_START_MINUTE ? 'saturday' : 'sunday';
}

/** A service day runs from 03:00 to 03:00. Its minutes keep counting through a clock change. */
export function getServiceTime(now: Date): ServiceTime {
  const nowMs = now.getTime();
  const parisClockMs = nowMs + getParisOffsetMs(nowMs);
  const dateMs = Math.floor((parisClockMs - SERVICE_DAY_START_MS) / DAY_MS) * DAY_MS;
  const midnightMs = dateMs - getParisOffsetMs(dateMs + DAY_MS / 2);
  const minute = Math.floor((nowMs - midnightMs) / MINUTE_MS);
  return { dayType: getDayType(new Date(dateMs), minute), minute };
}
