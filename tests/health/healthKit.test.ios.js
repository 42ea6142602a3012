import { Linking } from 'react-native';
import { openPhone } from '../support/phone';
import { at, sample, summaryOf, totalOf, workout } from '../support/views';

const NOON = at('2027-01-06T12:00+01:00');
const DAY_VIEW = { kind: 'day' };
const IN_WORKOUTS = { kind: 'day', source: 'activities' };
const RUN = ['2027-01-06T10:00', '2027-01-06T11:00'];

test('nothing is queried before access was asked, and only reading is asked for', async () => {
    const beforeQuery = jest.fn();
    const { source, store } = openPhone({}, { isAsked: false, beforeQuery });
    expect(await source.getPermissionStatus()).toBe('notDetermined');
    expect(await source.seemsRefused()).toBe(false);
    for (const metric of ['steps', 'activities'])
        await expect(totalOf(source, metric, DAY_VIEW, NOON)).rejects.toMatchObject({ code: 'noAccess' });
    expect(beforeQuery).not.toHaveBeenCalled();

    await source.requestAccess();
    expect(await source.getPermissionStatus()).toBe('granted');
    expect(Object.keys(store.requests[0])).toEqual(['toRead']);
    expect(store.requests[0].toRead).toHaveLength(14);
});

test.each([
    [17, 1000],
    [18, 3000],
])('iOS %d reads the distance types that it has', async (version, total) => {
    const samples = [
        sample('distance', 1000, ...RUN, { sport: 'Wheelchair' }),
        sample('distance', 2000, ...RUN, { sport: 'Rowing' }),
    ];
    expect(await totalOf(openPhone({ samples }, { version }).source, 'distance', DAY_VIEW, NOON)).toBe(total);
});

test('manual pauses count and automatic ones do not, and every proxy is disposed', async () => {
    const events = [
        [2, '10:40'],
        [1, '10:20'],
        [1, '10:25'],
        [5, '10:45'],
        [6, '10:50'],
        [2, '10:55'],
    ].map(([type, clock]) => [type, at(`2027-01-06T${clock}`)]);
    const { source, store } = openPhone({
        samples: [sample('steps', 6000, ...RUN)],
        workouts: [workout('a', ...RUN, { events, durationSec: 2100 })],
    });
    expect(await totalOf(source, 'steps', IN_WORKOUTS, NOON)).toBe(4000);
    expect((await source.queryWorkouts(at(RUN[0]), NOON, { now: NOON }))[0].activityType).toBe('running');
    expect(store.liveProxies).toBe(0);
});

test.each([12_000, '120 m'])('flights stand in for an ascent stored as %p', async (HKElevationAscended) => {
    const { source } = openPhone({
        samples: [sample('flights', 2, ...RUN)],
        workouts: [workout('a', ...RUN, { metadata: { HKElevationAscended } })],
    });
    expect(await totalOf(source, 'elevation', IN_WORKOUTS, NOON)).toBe(6);
});

test('a locked phone says so, and the next try succeeds', async () => {
    const { source, store } = openPhone({ samples: [sample('steps', 600, ...RUN)] }, { isLocked: true });
    for (const metric of ['steps', 'activities'])
        await expect(totalOf(source, metric, DAY_VIEW, NOON)).rejects.toMatchObject({ code: 'locked' });
    store.isLocked = false;
    expect(await totalOf(source, 'steps', DAY_VIEW, NOON)).toBe(600);
});

test('a device without HealthKit is never asked', async () => {
    const { source, store } = openPhone({}, { isAvailable: false });
    await source.requestAccess();
    expect(store.requests).toEqual([]);
    expect((await source.getLimits()).availability).toBe('unsupported');
});

test('limited history voids the delta', async () => {
    const historyStart = at('2026-12-05T00:00');
    const samples = [sample('steps', 500, '2026-12-05T09:00'), sample('steps', 600, ...RUN)];
    const { source } = openPhone({ samples }, { historyStart });
    const limits = await source.getLimits();
    expect(limits.historyStart).toBe(historyStart);
    const { comparison } = await summaryOf(source, 'steps', { kind: 'month', ...limits }, NOON);
    expect(comparison).toMatchObject({ total: 500, deltaPct: null, isIncomplete: true });
});

test('a refusal is suspected only when there are no steps at all', async () => {
    const samples = [sample('steps', 500, '2019-05-05T09:00')];
    expect(await openPhone({ samples }).source.seemsRefused()).toBe(false);
    expect(await openPhone({ samples }, { refused: ['steps'] }).source.seemsRefused()).toBe(true);
});

test('settings open the Health app', async () => {
    await openPhone().source.openHealthSettings();
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
