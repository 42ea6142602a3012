// What a view costs in native calls, and what is remembered.
import { createSampleData } from '../../health/fake/sampleData';
import { createLoader } from '../../stats/loader';
import { METRICS } from '../../stats/metrics';
import { isIos, nativeTypeOf, openPhone } from '../support/phone';
import { at, planFor, sample, summaryOf, totalOf, workout } from '../support/views';

const NOW = at('2026-11-18T14:23:45+01:00');
const STEPS = nativeTypeOf('steps');
const YEAR_OF_WORKOUTS = { kind: 'year', source: 'activities' };

const past = (records) => records.filter((record) => record.end <= NOW);
const { samples, workouts } = createSampleData(NOW);
const FIVE_YEARS = { samples: past(samples), workouts: past(workouts) };

const loadAll = (source, view) => {
    const load = createLoader(source, planFor(view, NOW));
    return Promise.all(METRICS.map((metric) => load(metric)));
};

const startedIn = ({ start, end }) =>
    FIVE_YEARS.workouts.filter((one) => one.start >= start && one.start < end).length;

describe.each(['previous', 'lastYear'])('All data against %s', (comparison) => {
    test.each([
        { kind: 'week' },
        { kind: 'month' },
        { kind: 'quarter' },
        { kind: 'year' },
        { kind: 'custom', from: '2021-11-19', to: '2026-11-18' },
    ])('$kind costs at most 3 calls a type, and no raw sample', async (view) => {
        const { source, store } = openPhone(FIVE_YEARS);
        const [steps] = await loadAll(source, { ...view, comparison });
        expect(steps.total).toBeGreaterThan(0);
        for (const { type } of store.meter.calls) expect(store.meter.callsFor(type)).toBeLessThanOrEqual(3);
        expect(store.meter.rawRows).toBe(0);
    });
});

test('Activities costs a call for each stretch, and none for a type that was zero that day', async () => {
    const { source, store } = openPhone(FIVE_YEARS);
    const view = { ...YEAR_OF_WORKOUTS, back: 1 };
    const { period, comparison } = planFor(view, NOW);
    await loadAll(source, view);
    const dailyTotals = 2;
    expect(store.meter.callsFor(STEPS)).toBe(startedIn(period) + startedIn(comparison) + dailyTotals);
    expect(store.meter.callsFor(isIos ? 'HKQuantityTypeIdentifierDistanceRowing' : 'ElevationGained')).toBe(
        dailyTotals,
    );
});

test('a workout across midnight is one stretch within a month', async () => {
    const span = ['2026-10-10T23:30', '2026-10-11T00:30'];
    const { source, store } = openPhone({
        samples: [sample('steps', 6000, ...span)],
        workouts: [workout('a', ...span)],
    });
    expect(await totalOf(source, 'steps', YEAR_OF_WORKOUTS, NOW)).toBe(6000);
    expect(store.meter.callsFor(STEPS)).toBe(2);
});

test('Exercise time and Activities read workouts alone', async () => {
    const { source, store } = openPhone(FIVE_YEARS);
    for (const metric of ['exerciseTime', 'activities'])
        expect(await totalOf(source, metric, YEAR_OF_WORKOUTS, NOW)).toBeGreaterThan(0);
    expect(new Set(store.meter.calls.map((call) => call.type))).toEqual(new Set([nativeTypeOf('workouts')]));
});

test.each(['all', 'activities'])('%s: periods inside what was read cost nothing', async (mode) => {
    const { source, store } = openPhone(FIVE_YEARS);
    await loadAll(source, { kind: 'year', back: 1, source: mode });
    store.meter.reset();
    for (const [kind, back] of [
        ['year', 1],
        ['quarter', 5],
        ['month', 14],
        ['week', 60],
    ])
        await loadAll(source, { kind, back, source: mode });
    expect(store.meter.calls).toEqual([]);
});

test('a long load reports progress and finishes the period before its comparison', async () => {
    const { source, store } = openPhone(FIVE_YEARS);
    const view = { ...YEAR_OF_WORKOUTS, back: 1 };
    const count = startedIn(planFor(view, NOW).period);
    const onProgress = jest.fn();
    let callsAtPeriod;
    await summaryOf(source, 'steps', view, NOW, {
        onProgress,
        onPeriod: () => (callsAtPeriod = store.meter.callsFor(STEPS)),
    });
    expect(callsAtPeriod).toBe(count + 1);
    expect(onProgress.mock.calls.slice(0, count)).toEqual(
        Array.from({ length: count }, (_, done) => [done + 1, count]),
    );
});

test('a load stops when the user moves on', async () => {
    const { source, store } = openPhone(FIVE_YEARS);
    const controller = new AbortController();
    const onProgress = (done) => done === 10 && controller.abort();
    await expect(
        summaryOf(source, 'steps', YEAR_OF_WORKOUTS, NOW, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('cancelled');
    await new Promise((resolve) => setTimeout(resolve));
    expect(store.meter.callsFor(STEPS)).toBeLessThan(16);
});

test('a refresh shows a late sync in a past period, and re-reads only that day’s stretches', async () => {
    const { source, store } = openPhone(FIVE_YEARS);
    const view = { ...YEAR_OF_WORKOUTS, back: 1 };
    const before = await totalOf(source, 'steps', view, NOW);
    const { start, end } = FIVE_YEARS.workouts.find((one) => one.start > at('2025-06-01'));
    store.add({ samples: [sample('steps', 700, start, end)] });
    expect(await totalOf(source, 'steps', view, NOW)).toBe(before);

    source.refresh();
    store.meter.reset();
    expect(await totalOf(source, 'steps', view, NOW)).toBeCloseTo(before + 700, 6);
    expect(store.meter.callsFor(STEPS)).toBe(3);
});

test('a later view reads today again, and nothing else', async () => {
    const { source, store } = openPhone({
        samples: [sample('steps', 100, '2026-11-17T09:00', '2026-11-17T09:05')],
    });
    await loadAll(source, { kind: 'month' });
    const span = ['2026-11-18T14:00', '2026-11-18T14:40'];
    store.add({ samples: [sample('steps', 4000, ...span)], workouts: [workout('a', ...span)] });
    const later = at('2026-11-18T14:45');
    store.meter.reset();
    expect(await totalOf(source, 'steps', { kind: 'week' }, later)).toBe(4100);
    expect(await totalOf(source, 'activities', { kind: 'week' }, later)).toBe(1);
    expect(store.meter.callsFor(STEPS)).toBe(1);
});
