// All local-time arithmetic lives here. A time is epoch milliseconds. A day is a Gregorian date counted from
// 1 January 1970, so it means the same in every zone and adding days never meets a clock change.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const modulo = (value, size) => ((value % size) + size) % size;

export const offsetOf = (time) => -new Date(time).getTimezoneOffset() * MINUTE;

export const dayOf = (time) => Math.floor((time + offsetOf(time)) / DAY);

/** What the wall clock shows, in milliseconds after 00:00. */
export const clockOf = (time) => modulo(time + offsetOf(time), DAY);

/** A skipped clock time moves forward by the gap; a repeated one means the first. */
export const atClock = (day, clock) => new Date(1970, 0, 1 + day, 0, 0, 0, clock).getTime();

export const startOfDay = (day) => atClock(day, 0);

export const startOfHour = (time) => time - (clockOf(time) % HOUR);

/** Whether the wall clock shows this time twice, because it was set back by an hour. */
export const isRepeated = (time) => [-HOUR, HOUR].some((step) => clockOf(time + step) === clockOf(time));

/** Months count from 1. A month or date out of range rolls over. */
export const dayFrom = (year, month, date) => Date.UTC(year, month - 1, date) / DAY;

export function partsOf(day) {
    const utc = new Date(day * DAY);
    return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

/** Keeps the date, or takes the last one of a shorter month. */
export function addMonths(day, count) {
    const { year, month, date } = partsOf(day);
    return Math.min(dayFrom(year, month + count, date), dayFrom(year, month + count + 1, 0));
}

/** The first day of the month (1), quarter (3) or year (12) that holds the day. */
export function firstOfMonths(day, length) {
    const { year, month } = partsOf(day);
    return dayFrom(year, month - ((month - 1) % length), 1);
}

/** `weekStart` is 1 for Sunday to 7 for Saturday. Day 0 was a Thursday. */
export const firstOfWeek = (day, weekStart) => day - modulo(day + 5 - weekStart, 7);

export const toIsoDate = (day) => new Date(day * DAY).toISOString().slice(0, 10);

export const fromIsoDate = (text) => Date.parse(text) / DAY;
