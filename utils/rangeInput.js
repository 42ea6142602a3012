// What the Range Picker accepts. Each check returns its value, or an `error` that names the cause.
import { addMonths, dayFrom, partsOf } from './calendar';

const FIRST_YEAR = 1970;
const LONGEST_NAME = 40;
const EXAMPLE = 'like 2026-06-01';

// The zeros of the Arabic, Persian, Devanagari, Bengali and Thai digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function westernDigit(character) {
    const zero = ZEROS.find((code) => character.charCodeAt(0) >= code && character.charCodeAt(0) <= code + 9);
    return zero ? String(character.charCodeAt(0) - zero) : character;
}

export function parseDate(typed) {
    const text = typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/[^ -~]/g, westernDigit)
        .trim();
    if (text === '') return { error: `Enter a date, ${EXAMPLE}.` };
    const numbers =
        /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
        text.split(/[\s./,\u2010-\u2015\u2212-]+/).filter(Boolean);
    if (!numbers.every((number) => /^\d+$/.test(number))) return { error: `Use numbers only, ${EXAMPLE}.` };
    if (numbers.length !== 3) return { error: `A date needs a year, a month and a day, ${EXAMPLE}.` };
    if (numbers[0].length !== 4)
        return { error: `The order is ambiguous. Put the four-digit year first, ${EXAMPLE}.` };
    const [year, month, date] = numbers.map(Number);
    if (year < FIRST_YEAR) return { error: `The year must be ${FIRST_YEAR} or later.` };
    if (month < 1 || month > 12) return { error: `There is no month ${month}. Months run from 1 to 12.` };
    const length = partsOf(dayFrom(year, month + 1, 0)).date;
    if (date < 1 || date > length)
        return { error: `There is no day ${date} in that month. It has ${length} days.` };
    return { day: dayFrom(year, month, date) };
}

/** The first limit that a range breaks, as `{ field, error }`, or null. */
export function brokenLimit({ first, last }, today) {
    if (first > last) return { field: 'start', error: 'The start date must be on or before the end date.' };
    if (last > today) return { field: 'end', error: 'The end date cannot be in the future.' };
    if (last >= addMonths(first, 60))
        return { field: 'start', error: 'A range can be at most 5 years long.' };
    return null;
}

/** `field` says which of the two the error is about. */
export function parseRange(startText, endText, today) {
    const [start, end] = [parseDate(startText), parseDate(endText)];
    const days = { first: start.day, last: end.day };
    if (start.error) return { ...days, field: 'start', error: `Start date: ${start.error}` };
    if (end.error) return { ...days, field: 'end', error: `End date: ${end.error}` };
    return { ...days, ...brokenLimit(days, today) };
}

export function parseName(typed) {
    const name = typed.trim();
    // Counts what a reader sees: accents, skin tones, joined emoji and flags add nothing.
    const seen = name
        .replace(/\p{Regional_Indicator}{2}/gu, 'x')
        .replace(/\u200d\p{Extended_Pictographic}|[\p{M}\p{Cf}\p{Emoji_Modifier}]/gu, '');
    const { length } = [...seen.trim()];
    if (length === 0) return { error: 'Enter a name.' };
    return length > LONGEST_NAME
        ? { error: `A name can have at most ${LONGEST_NAME} characters. This one has ${length}.` }
        : { name };
}
