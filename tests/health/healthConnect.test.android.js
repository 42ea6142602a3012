import { Linking } from 'react-native';
import manifest from '../../app.json';
import { DAY, HOUR } from '../../utils/calendar';
import { openPhone } from '../support/phone';
import { at, sample, summaryOf, totalOf, workout } from '../support/views';

const NOON = at('2027-01-06T12:00+01:00');
const DAY_VIEW = { kind: 'day' };
const IN_WORKOUTS = { kind: 'day', source: 'activities' };
const RUN = ['2027-01-06T10:00', '2027-01-06T11:00'];

const daily = (count, from, make) =>
    Array.from({ length: count }, (_, day) => make(at(from) + day * DAY, day));

afterEach(() => jest.restoreAllMocks());

test.each([
    [1, 'unsupported'],
    [2, 'needsInstall'],
])(
    'provider status %d is reported, and nothing that would crash is called',
    async (sdkStatus, availability) => {
        const { source, store } = openPhone({}, { sdkStatus });
        await source.requestAccess();
        await source.openHealthSettings();
        expect(await source.getLimits()).toEqual({ availability, historyStart: null });
        await expect(totalOf(source, 'steps', DAY_VIEW, NOON)).rejects.toMatchObject({ code: 'noAccess' });
        expect(store.requests).toEqual([]);
        expect(Linking.openURL).toHaveBeenLastCalledWith(
            'market://details?id=com.google.android.apps.healthdata',
        );
    },
);

test('two taps ask once, for reading only, and for what the manifest lists', async () => {
    const { source, store } = openPhone({}, { isAsked: false });
    expect(await source.getPermissionStatus()).toBe('notDetermined');
    expect(await source.getPermissionStatus({ wasAsked: true })).toBe('denied');
    await Promise.all([source.requestAccess(), source.requestAccess()]);
    expect(await source.getPermissionStatus()).toBe('granted');
    expect(store.requests).toHaveLength(1);

    const nameOf = ({ accessType, recordType }) =>
        `android.permission.health.${accessType}${recordType.replace(/^Read|Session$/, '').replace(/[A-Z]/g, '_$&')}`.replace(
            /[^.]+$/,
            (name) => name.toUpperCase(),
        );
    expect(store.requests[0].map(nameOf).sort()).toEqual([...manifest.expo.android.permissions].sort());
});

test('a revoked grant is no access, and a read from the background is not', async () => {
    const { source, store } = openPhone();
    expect(await source.getPermissionStatus()).toBe('granted');
    store.isInBackground = true;
    await expect(totalOf(source, 'steps', DAY_VIEW, NOON)).rejects.toMatchObject({ code: 'failed' });
    Object.assign(store, { isInBackground: false, refused: ['steps'] });
    await expect(totalOf(source, 'steps', DAY_VIEW, NOON)).rejects.toMatchObject({ code: 'noAccess' });
    expect(await source.getPermissionStatus()).toBe('partial');
});

describe.each([false, true])('history, with empty slices filled: %p', (fillsEmptySlices) => {
    const now = at('2026-07-30T12:00+02:00');
    const samples = daily(570, '2025-01-01T10:00+01:00', (start) =>
        sample('steps', 1000, start, start + HOUR),
    );
    const open = (options) => {
        jest.spyOn(Date, 'now').mockReturnValue(now);
        return openPhone({ samples }, { fillsEmptySlices, ...options }).source;
    };

    test('refused, it makes a year incomplete and leaves this week alone', async () => {
        const source = open({ historyStart: at('2026-06-01T09:00') });
        const { historyStart } = await source.getLimits();
        expect(historyStart).toBe(at('2026-06-02T00:00'));
        expect(
            (await summaryOf(source, 'steps', { kind: 'year', historyStart }, now)).comparison,
        ).toMatchObject({ deltaPct: null, isIncomplete: true });
        expect(
            (await summaryOf(source, 'steps', { kind: 'week', back: 2, historyStart }, now)).comparison
                .deltaPct,
        ).toBe(0);
    });

    test('granted, it has no limit', async () => {
        expect((await open().getLimits()).historyStart).toBeNull();
    });

    test('granted where Android cannot tell, old data proves it', async () => {
        expect((await open({ hidesHistoryGrant: true }).getLimits()).historyStart).toBe(
            at('2025-01-02T00:00'),
        );
    });
});

test('when the quota runs out, tries go on from where the last one stopped', async () => {
    const from = '2026-01-01T10:00';
    const { source, store } = openPhone({
        samples: daily(200, from, (start) => sample('steps', 1000, start, start + HOUR)),
        workouts: daily(200, from, (start, day) => workout(`w${day}`, start, start + HOUR / 2)),
    });
    const view = { kind: 'year', back: 1, source: 'activities' };
    const onPeriod = jest.fn();
    store.quota = 110;
    await expect(summaryOf(source, 'steps', view, NOON, { onPeriod })).rejects.toMatchObject({
        code: 'quota',
    });
    expect(onPeriod).not.toHaveBeenCalled();
    expect(store.quota).toBeGreaterThanOrEqual(-4);

    store.quota = 110;
    expect(await totalOf(source, 'steps', view, NOON)).toBe(100_000);
});

test('elevation gained is a workout’s ascent, and is never added to floors or counted twice', async () => {
    const { source } = openPhone({
        samples: [
            sample('ascent', 120, ...RUN),
            sample('flights', 30, ...RUN),
            sample('flights', 2, '2027-01-06T07:10', '2027-01-06T07:11'),
        ],
        workouts: [
            workout('a', RUN[0], '2027-01-06T10:35'),
            workout('b', '2027-01-06T10:30', RUN[1]),
            workout('c', '2027-01-06T07:00', '2027-01-06T07:30'),
        ],
    });
    expect(await totalOf(source, 'elevation', IN_WORKOUTS, NOON)).toBeCloseTo(126, 6);
});

test('a rest is a pause and other segments are not, in both source modes', async () => {
    const segment = (segmentType, start, end) => ({
        segmentType,
        start: at(`2027-01-06T${start}`),
        end: at(`2027-01-06T${end}`),
    });
    const { source } = openPhone({
        workouts: [
            workout('a', ...RUN, {
                segments: [segment(46, '10:00', '10:10'), segment(44, '10:10', '10:25')],
            }),
        ],
    });
    for (const view of [DAY_VIEW, IN_WORKOUTS])
        expect(await totalOf(source, 'exerciseTime', view, NOON)).toBe(45);
});

test('a workout in another zone is read although its local day has no total', async () => {
    const span = ['2027-01-05T07:00+09:00', '2027-01-05T07:30+09:00', { offset: 9 * HOUR }];
    const { source } = openPhone({
        samples: [sample('distance', 5000, ...span)],
        workouts: [workout('a', ...span)],
    });
    expect(await totalOf(source, 'distance', { kind: 'week', source: 'activities' }, NOON)).toBe(5000);
});
