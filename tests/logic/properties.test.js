// What must hold in any zone, on any date, for any data.
import * as fc from 'fast-check';
import { createFakeHealthSource } from '../../health/fake/FakeHealthSource';
import { METRICS } from '../../stats/metrics';
import { periodOf, stepFrom } from '../../stats/periods';
import { DAY, HOUR, MINUTE, dayOf, offsetOf, toIsoDate } from '../../utils/calendar';
import { at, planFor, summaryOf, totalOf } from '../support/views';

const RUNS = { seed: 2027, numRuns: 300 };

const ZONES = [
    'UTC',
    'Europe/Berlin',
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'America/St_Johns',
    'Africa/Cairo',
    'Africa/Casablanca',
    'Asia/Beirut',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Antarctica/Troll',
];

/** The next clock change within a year, to the hour. */
function nextChange(time) {
    let day = time;
    while (day < time + 365 * DAY && offsetOf(day + DAY) === offsetOf(time)) day += DAY;
    while (day < time + 365 * DAY && offsetOf(day) === offsetOf(time)) day += HOUR;
    return day;
}

// Half of the moments lie within two days of a clock change, and some on a leap day.
const moments = fc
    .record({
        zone: fc.constantFrom(...ZONES),
        time: fc.oneof(
            { weight: 5, arbitrary: fc.noBias(fc.integer({ min: at('2019-01-01'), max: at('2033-01-01') })) },
            { weight: 1, arbitrary: fc.integer({ min: at('2028-02-28'), max: at('2028-03-02') }) },
        ),
        fromChange: fc.option(fc.integer({ min: -2880, max: 2880 }), { freq: 2 }),
    })
    .map(({ zone, time, fromChange }) => () => {
        setZone(zone);
        return fromChange === null ? time : nextChange(time) + fromChange * MINUTE;
    });

const views = fc.record({
    kind: fc.constantFrom('h24', 'day', 'week', 'month', 'quarter', 'year', 'custom'),
    back: fc.constantFrom(0, 0, 1, 2),
    weekStart: fc.integer({ min: 1, max: 7 }),
    source: fc.constantFrom('all', 'activities'),
    comparison: fc.constantFrom('previous', 'lastYear'),
    days: fc.integer({ min: 0, max: 500 }),
});

const withDates = (view, now) => ({
    ...view,
    from: toIsoDate(dayOf(now) - view.days),
    to: toIsoDate(dayOf(now)),
});

const records = fc.array(
    fc.record({
        type: fc.constantFrom('steps', 'distance', 'flights', 'exerciseMinutes', 'workout'),
        ago: fc.oneof(...[2, 60, 800].map((days) => fc.integer({ min: -60, max: days * 1440 }))),
        minutes: fc.oneof(fc.nat(90), fc.nat(5000)),
        value: fc.nat(20_000),
        ascent: fc.option(fc.nat(900), { freq: 2 }),
        pause: fc.option(fc.nat(60), { freq: 2 }),
    }),
    { maxLength: 80, size: 'max' },
);

function scenarioOf(list, now) {
    const timed = list.map((record, index) => {
        const start = now - record.ago * MINUTE;
        return { ...record, id: `r${index}`, start, end: start + record.minutes * MINUTE };
    });
    const workouts = timed
        .filter(({ type }) => type === 'workout')
        .map((record) => ({
            ...record,
            durationSec: record.minutes * 50,
            totalDistanceM: record.value,
            elevationAscendedM: record.ascent,
            pauses: record.pause
                ? [{ start: record.start + MINUTE, end: record.start + record.pause * MINUTE }]
                : [],
        }));
    return { samples: timed.filter(({ type }) => type !== 'workout'), workouts };
}

const sum = (values) => values.reduce((total, value) => total + value, 0);

const expectRising = (values) => expect(values).toEqual([...values].sort((a, b) => a - b));

test('buckets tile the period, and the comparison’s positions rise to its cut and its end', () => {
    fc.assert(
        fc.property(moments, views, (enter, view) => {
            const now = enter();
            const { period, comparison } = planFor(withDates(view, now), now);
            expect([period.start, ...period.buckets.map((bucket) => bucket.end)]).toEqual([
                ...period.buckets.map((bucket) => bucket.start),
                period.end,
            ]);
            expect(period.buckets.every((bucket) => bucket.end > bucket.start)).toBe(true);
            expect(period.buckets.filter((bucket) => bucket.isRunning)).toHaveLength(view.back === 0 ? 1 : 0);
            expectRising([comparison.start, ...comparison.positions]);
            expect(comparison.positions[period.elapsedCount - 1]).toBe(comparison.end);
            expect(comparison.positions.at(-1)).toBe(comparison.wholeEnd);
        }),
        { ...RUNS, numRuns: 2000 },
    );
});

test('back then next returns, and the periods meet', () => {
    fc.assert(
        fc.property(moments, views, (enter, view) => {
            const now = enter();
            const step = (period, direction) =>
                periodOf(stepFrom(period, direction, now, view.weekStart), now, view.weekStart);
            const { period } = planFor(withDates(view, now), now);
            expect(step(period, -1).end).toBe(period.start);
            expect(step(step(period, -1), 1)).toEqual(period);
            expect(stepFrom(period, 1, now, view.weekStart) === null).toBe(period.end > now);
        }),
        { ...RUNS, numRuns: 2000 },
    );
});

test('buckets sum to the total, and the progress lines rise to Total and Comparison', async () => {
    await fc.assert(
        fc.asyncProperty(moments, views, records, async (enter, view, list) => {
            const now = enter();
            const source = createFakeHealthSource(scenarioOf(list, now));
            for (const { id } of METRICS) {
                const { values, total, progress, comparison } = await summaryOf(
                    source,
                    id,
                    withDates(view, now),
                    now,
                    { pastCut: true },
                );
                expect(sum(values)).toBeCloseTo(total, 6);
                expectRising([0, ...progress]);
                expectRising([0, ...comparison.progress]);
                expect(progress.at(-1)).toBe(total);
                expect(comparison.progress[progress.length - 1]).toBe(comparison.total);
            }
        }),
        RUNS,
    );
});

test('totals equal each sample’s share of the span, worked out one by one', async () => {
    await fc.assert(
        fc.asyncProperty(moments, views, records, async (enter, view, list) => {
            const now = enter();
            const scenario = scenarioOf(list, now);
            const shareIn =
                ({ start, end }) =>
                (sample) => {
                    const until = Math.min(sample.end, now);
                    if (sample.type !== 'steps' || sample.start > now) return 0;
                    if (until === sample.start) return until >= start && until < end ? sample.value : 0;
                    return (
                        (sample.value * Math.max(0, Math.min(until, end) - Math.max(sample.start, start))) /
                        (until - sample.start)
                    );
                };
            const { plan, total, comparison } = await summaryOf(
                createFakeHealthSource(scenario),
                'steps',
                { ...withDates(view, now), source: 'all' },
                now,
            );
            expect(total).toBeCloseTo(sum(scenario.samples.map(shareIn(plan.period))), 5);
            expect(comparison.total).toBeCloseTo(sum(scenario.samples.map(shareIn(plan.comparison))), 5);
        }),
        RUNS,
    );
});

test('the days of a month sum to the month', async () => {
    await fc.assert(
        fc.asyncProperty(
            moments,
            views,
            records,
            fc.constantFrom(...METRICS),
            async (enter, view, list, { id }) => {
                const now = enter();
                const open = () => createFakeHealthSource(scenarioOf(list, now));
                const month = await summaryOf(open(), id, { kind: 'month', source: view.source }, now);
                const days = month.values.map((_, back) =>
                    totalOf(open(), id, { kind: 'day', back, source: view.source }, now),
                );
                const totals = (await Promise.all(days)).reverse();
                totals.forEach((total, day) => expect(total).toBeCloseTo(month.values[day], 5));
                expect(sum(totals)).toBeCloseTo(month.total, 5);
            },
        ),
        { ...RUNS, numRuns: 150 },
    );
});
