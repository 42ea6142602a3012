import { fromIsoDate } from '../../utils/calendar';
import { parseDate, parseName, parseRange } from '../../utils/rangeInput';

test.each([
    '2026-06-01',
    '2026-6-1',
    '2026/06/01',
    '2026.06.01',
    ' 2026 - 06 - 01 ',
    '20260601',
    '2026–06–01',
    '２０２６／６／１',
    '٢٠٢٦-٠٦-٠١',
    '\u200e2026-06-01',
])('"%s" means 1 June', (text) => {
    expect(parseDate(text)).toEqual({ day: fromIsoDate('2026-06-01') });
});

test.each([
    [' ', 'Enter a date'],
    ['1 June 2026', 'numbers only'],
    ['2026-06', 'a year, a month and a day'],
    ['01/06/2026', 'ambiguous'],
    ['26-06-01', 'ambiguous'],
    ['1969-12-31', '1970 or later'],
    ['2026-13-01', 'no month 13'],
    ['2026-06-00', 'no day 0'],
    ['2026-06-31', 'It has 30 days'],
    ['2026-02-29', 'It has 28 days'],
    ['2024-02-30', 'It has 29 days'],
])('"%s" is refused with "%s"', (text, cause) => {
    expect(parseDate(text)).toEqual({ error: expect.stringContaining(cause) });
});

describe('a range, on 6 January 2027', () => {
    const today = fromIsoDate('2027-01-06');

    test.each([
        ['2027-01-06', '2027-01-06'],
        ['2022-01-01', '2026-12-31'],
    ])('may run from %s to %s', (start, end) => {
        expect(parseRange(start, end, today)).toEqual({ first: fromIsoDate(start), last: fromIsoDate(end) });
    });

    test.each([
        ['2026-06-02', '2026-06-01', 'start', 'on or before'],
        ['2027-01-01', '2027-01-07', 'end', 'future'],
        ['2022-01-01', '2027-01-01', 'start', '5 years'],
        ['', '2026-06-01', 'start', 'Start date:'],
        ['2026-06-01', '2026-06-31', 'end', 'End date:'],
    ])('may not run from "%s" to "%s"', (start, end, field, cause) => {
        expect(parseRange(start, end, today)).toMatchObject({ field, error: expect.stringContaining(cause) });
    });
});

describe('a name', () => {
    test('is trimmed', () => {
        expect(parseName('  Summer trip \n')).toEqual({ name: 'Summer trip' });
    });

    test.each(['', '   ', '\u200b'])('cannot be blank (%j)', (text) => {
        expect(parseName(text)).toEqual({ error: 'Enter a name.' });
    });

    test.each(['a', '山', 'ص', 'e\u0301', '👍🏽', '🇩🇪', '👨‍👩‍👧'])('holds 40 of %s, and not 41', (character) => {
        expect(parseName(character.repeat(40))).toEqual({ name: character.repeat(40) });
        expect(parseName(character.repeat(41))).toEqual({
            error: expect.stringContaining('This one has 41'),
        });
    });
});
