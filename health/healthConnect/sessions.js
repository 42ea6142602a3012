import { ExerciseSegmentType, ExerciseType, readRecords } from 'react-native-health-connect';
import { lengthOf } from '../../stats/spans';
import { unpausedTime } from '../../stats/workouts';
import { dayOf, offsetOf } from '../../utils/calendar';
import { RECORDS, rangeOf } from './types';

const PAGE_SIZE = 1000;

const PAUSE_SEGMENTS = [ExerciseSegmentType.PAUSE, ExerciseSegmentType.REST];

const ACTIVITY_TYPES = Object.fromEntries(
    Object.entries(ExerciseType).map(([name, code]) => [code, name.toLowerCase()]),
);

const spanOf = ({ startTime, endTime }) => ({ start: Date.parse(startTime), end: Date.parse(endTime) });

/** A session has no duration, distance or ascent of its own. */
function workoutOf(session) {
    const { start, end } = spanOf(session);
    const pauses = (session.segments ?? [])
        .filter(({ segmentType }) => PAUSE_SEGMENTS.includes(segmentType))
        .map(spanOf);
    return {
        id: session.metadata.id,
        activityType: ACTIVITY_TYPES[session.exerciseType] ?? 'other',
        start,
        end,
        durationSec: lengthOf(unpausedTime({ start, end, pauses })) / 1000,
        totalDistanceM: null,
        elevationAscendedM: null,
        pauses,
    };
}

export function createSessions() {
    // A daily total follows each record's own zone, so around a session in another zone it covers other hours.
    const daysAbroad = new Set();

    function noteZone({ startZoneOffset }, { start }) {
        if (startZoneOffset && startZoneOffset.totalSeconds * 1000 !== offsetOf(start)) {
            daysAbroad.add(dayOf(start)).add(dayOf(start) + 1);
        }
    }

    return {
        isAbroad: (day) => daysAbroad.has(day),

        /** The workouts that start in the range. */
        async read(start, end) {
            const request = { timeRangeFilter: rangeOf(start, end), pageSize: PAGE_SIZE };
            const workouts = [];
            let page = null;
            // The last page's token is null or empty, and sending either would start over.
            do {
                page = await readRecords(
                    RECORDS.workouts.recordType,
                    page ? { ...request, pageToken: page.pageToken } : request,
                );
                for (const session of page.records) {
                    const workout = workoutOf(session);
                    noteZone(session, workout);
                    workouts.push(workout);
                }
            } while (page.pageToken);
            return workouts;
        },
    };
}
