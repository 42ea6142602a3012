// Health Connect as react-native-health-connect's Kotlin presents it, in place of the native module.
import { createLedger, createMeter, mergeByPriority, slice } from './ledger';

const HISTORY = 'ReadHealthDataHistory';
const MOST_SLICES = 5000;
const DAY = 86_400_000;

const NAMES = {
    steps: 'Steps',
    distance: 'Distance',
    flights: 'FloorsClimbed',
    ascent: 'ElevationGained',
    activeEnergy: 'ActiveCaloriesBurned',
    workouts: 'ExerciseSession',
};
const ALIASES = { Steps: 'StepsCadence', ExerciseSession: 'CyclingPedalingCadence' };

const length = (metres) => ({ inMeters: metres, inKilometers: metres / 1000, inMiles: metres / 1609.344 });

const RESULTS = {
    // Counts are whole, so each slice loses its fraction.
    Steps: (sum) => ({ COUNT_TOTAL: Math.floor(sum + 1e-6) }),
    Distance: (sum) => ({ DISTANCE: length(sum) }),
    FloorsClimbed: (sum) => ({ FLOORS_CLIMBED_TOTAL: sum }),
    ElevationGained: (sum) => ({ ELEVATION_GAINED_TOTAL: length(sum) }),
    ActiveCaloriesBurned: (sum) => ({ ACTIVE_CALORIES_TOTAL: { inKilocalories: sum } }),
    ExerciseSession: (sum) => ({ EXERCISE_DURATION_TOTAL: { inSeconds: Math.floor(sum) } }),
};

const RAW_FIELDS = {
    Steps: ({ value }) => ({ count: value }),
    Distance: ({ value }) => ({ distance: length(value) }),
    FloorsClimbed: ({ value }) => ({ floors: value }),
    ExerciseSession: ({ pauses = [], segments = [], end }) => ({
        exerciseType: 56,
        segments: [...pauses.map((pause) => ({ ...pause, segmentType: 39 })), ...segments].map((segment) => ({
            startTime: instant(segment.start),
            endTime: instant(segment.end ?? end),
            segmentType: segment.segmentType,
            repetitions: 0,
        })),
    }),
};

const DURATIONS = { MILLIS: 1, SECONDS: 1000, MINUTES: 60_000, HOURS: 3_600_000 };

export const nativeTypeOf = ({ type }) => NAMES[type];

const rejection = (code, message) => Object.assign(new Error(message), { code });

const instant = (time) => new Date(time).toISOString().replace('.000', '');

const deviceOffset = (time) => -new Date(time).getTimezoneOffset() * 60_000;

/** A record on the wall clock of the zone where it was made. */
function onWallClock(record) {
    const start = record.start + (record.offset ?? deviceOffset(record.start));
    return {
        ...record,
        start,
        end: Math.max(start, record.end + (record.offset ?? deviceOffset(record.end - 1))),
    };
}

function rangeOf({ operator, startTime, endTime }, isLocal) {
    if (operator !== 'between') throw rejection('UNKNOWN_ERROR', 'This simulation knows only "between"');
    const [start, end] = [startTime, endTime].map((text) => {
        if (!/Z$/.test(text)) throw rejection('UNKNOWN_ERROR', `Text '${text}' could not be parsed`);
        return Date.parse(text) + (isLocal ? deviceOffset(Date.parse(text)) : 0);
    });
    if (!(start < end)) throw rejection('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
    return { start, end, isLocal };
}

export function createHealthConnectStore(options = {}) {
    const ledger = createLedger();
    let isInitialized = false;
    let isDialogOpen = false;
    const store = {
        sdkStatus: 3,
        isAsked: true,
        refused: [],
        // Set when the history permission is refused: 30 days before the first grant.
        historyStart: null,
        quota: Infinity,
        lastToken: '',
        fillsEmptySlices: false,
        isInBackground: false,
        requests: [],
        settingsOpened: 0,
        beforeQuery: () => {},
        meter: createMeter(),
        ...options,
        add(content) {
            for (const sample of content.samples ?? []) {
                if (NAMES[sample.type]) ledger.add(NAMES[sample.type], sample);
            }
            for (const workout of content.workouts ?? []) {
                ledger.add(NAMES.workouts, { ...workout, value: (workout.end - workout.start) / 1000 });
            }
        },
    };

    const granted = () =>
        store.isAsked
            ? Object.keys(NAMES)
                  .filter((type) => !store.refused.includes(type))
                  .map((type) => NAMES[type])
            : [];

    function requireClient() {
        if (!isInitialized)
            throw rejection('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }

    // The history permission is never listed, and types that share a permission are.
    async function getGrantedPermissions() {
        requireClient();
        return granted()
            .flatMap((name) => [name, ALIASES[name] ?? []].flat())
            .map((recordType) => ({ accessType: 'read', recordType }));
    }

    async function visible(recordType, { start, end, isLocal }) {
        await store.beforeQuery();
        requireClient();
        if (!RESULTS[recordType]) throw rejection('INVALID_RECORD_TYPE', 'Record type is not valid');
        if (store.isInBackground || !granted().includes(recordType))
            throw rejection('PERMISSION_ERROR', 'Caller does not have permission');
        if (store.quota-- <= 0)
            throw rejection('SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0.0');
        const margin = isLocal ? DAY : 0;
        return ledger
            .overlapping(recordType, start - margin, end + margin)
            .filter((record) => record.start >= (store.historyStart ?? -Infinity));
    }

    /** Rows of `[start, end, result]`. The last slice stops at the range's end. */
    async function aggregate(method, recordType, range, edgeOf, roughLength) {
        if ((range.end - range.start) / roughLength > MOST_SLICES) {
            throw rejection('ARGUMENT_VALIDATION_ERROR', 'Number of groups must not exceed 5000');
        }
        const records = await visible(recordType, range);
        const inside = mergeByPriority(range.isLocal ? records.map(onWallClock) : records).flatMap(
            (record) => {
                const [start, end] = [Math.max(record.start, range.start), Math.min(record.end, range.end)];
                if (record.start === record.end) return start === end && start < range.end ? [record] : [];
                return end > start
                    ? [{ start, end, value: (record.value * (end - start)) / (record.end - record.start) }]
                    : [];
            },
        );
        const sums = slice(inside, edgeOf, roughLength);
        const rows = [];
        for (let at = 0; edgeOf(at) < range.end; at++) {
            if (!sums.has(at) && !store.fillsEmptySlices && method !== 'sum') continue;
            rows.push([
                edgeOf(at),
                Math.min(edgeOf(at + 1), range.end),
                { ...RESULTS[recordType](sums.get(at) ?? 0), dataOrigins: [] },
            ]);
        }
        store.meter.note(method, recordType, rows.length);
        return rows;
    }

    store.module = {
        getSdkStatus: async () => store.sdkStatus,
        async initialize() {
            if (store.sdkStatus !== 3) throw rejection('SERVICE_UNAVAILABLE', 'Service not available');
            isInitialized = true;
            return true;
        },
        getGrantedPermissions,
        async requestPermission(permissions) {
            requireClient();
            if (isDialogOpen) throw new Error('Two requests share one result channel');
            if (permissions.some(({ recordType }) => recordType !== HISTORY && !RESULTS[recordType]))
                throw new Error('The app crashed');
            isDialogOpen = true;
            store.requests.push(permissions);
            await store.beforeQuery();
            store.isAsked = true;
            isDialogOpen = false;
            return getGrantedPermissions();
        },
        openHealthConnectSettings() {
            if (store.sdkStatus !== 3) throw new Error('The app crashed');
            store.settingsOpened += 1;
        },

        async aggregateRecord({ recordType, timeRangeFilter }) {
            const range = rangeOf(timeRangeFilter, false);
            const size = range.end - range.start;
            return (await aggregate('sum', recordType, range, (at) => range.start + at * size, size))[0][2];
        },

        async aggregateGroupByDuration({ recordType, timeRangeFilter, timeRangeSlicer }) {
            const range = rangeOf(timeRangeFilter, recordType === 'Steps');
            const size = (DURATIONS[timeRangeSlicer.duration] ?? DAY) * timeRangeSlicer.length;
            const textOf = (time) => instant(range.isLocal ? time - deviceOffset(time) : time);
            const rows = await aggregate(
                'durations',
                recordType,
                range,
                (at) => range.start + at * size,
                size,
            );
            return rows.map(([start, end, result]) => ({
                startTime: textOf(start),
                endTime: textOf(end),
                result,
            }));
        },

        async aggregateGroupByPeriod({
            recordType,
            timeRangeFilter,
            timeRangeSlicer: { period, length: count },
        }) {
            const range = rangeOf(timeRangeFilter, true);
            const size = ({ WEEKS: 7, MONTHS: 30, YEARS: 365 }[period] ?? 1) * count * DAY;
            const months = { MONTHS: count, YEARS: 12 * count }[period];
            const first = new Date(range.start);
            const edgeOf = (at) =>
                months
                    ? new Date(first).setUTCMonth(first.getUTCMonth() + at * months)
                    : range.start + at * size;
            const textOf = (time) => new Date(time).toISOString().slice(0, 16);
            const rows = await aggregate('periods', recordType, range, edgeOf, size);
            return rows.map(([start, end, result]) => ({
                startTime: textOf(start),
                endTime: textOf(end),
                result,
            }));
        },

        /** Finds a record by its start. An empty token starts over. */
        async readRecords(recordType, { timeRangeFilter, pageSize = 1000, pageToken }) {
            if (pageSize > 5000)
                throw rejection('ARGUMENT_VALIDATION_ERROR', 'Valid pageSize range is 1 - 5000');
            const range = rangeOf(timeRangeFilter, false);
            const all = (await visible(recordType, range)).filter(
                ({ start }) => start >= range.start && start < range.end,
            );
            const from = Number(pageToken || 0);
            const page = all.slice(from, from + pageSize);
            store.meter.note('records', recordType, page.length, recordType !== NAMES.workouts);
            return {
                pageToken: from + pageSize < all.length ? String(from + pageSize) : store.lastToken,
                records: page.map((record) => ({
                    startTime: instant(record.start),
                    endTime: instant(record.end),
                    startZoneOffset:
                        record.offset === undefined ? null : { totalSeconds: record.offset / 1000 },
                    metadata: { id: record.id, dataOrigin: record.device },
                    ...RAW_FIELDS[recordType](record),
                })),
            };
        },
    };
    return store;
}
