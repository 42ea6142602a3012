import { amountsIn } from '../../stats/spans';
import { minutesOf, readActivities } from '../../stats/workouts';
import { DAY } from '../../utils/calendar';
import { createSource } from '../createSource';
import { HealthError } from '../errors';
import { createAccess } from './access';
import { createAggregates } from './aggregates';
import { readHistoryStart } from './history';
import { createSessions } from './sessions';
import { RECORDS } from './types';

export function createHealthConnectSource() {
    const access = createAccess();
    const sessions = createSessions();
    const isGranted = async (type) => (await access.read()).granted.includes(type);

    const source = createSource({
        about: {
            name: 'Health Connect',
            types: [
                'Steps',
                'Distance',
                'Floors climbed',
                'Elevation gained',
                'Active calories burned',
                'Exercise',
                'Past data, older than 30 days',
            ],
            directions:
                'In Health Connect, tap App permissions, then Health Stats. Past data is under Additional access.',
        },

        /** Never asked and refused look the same to Health Connect, so the caller says whether it has asked. */
        async getPermissionStatus({ wasAsked = false } = {}) {
            const { granted } = await access.read();
            if (granted.length === 0) return wasAsked ? 'denied' : 'notDetermined';
            return granted.length === Object.keys(RECORDS).length ? 'granted' : 'partial';
        },

        async getLimits() {
            const { availability, granted } = await access.read();
            const historyStart = granted.length
                ? await readHistoryStart(RECORDS[granted[0]], Date.now())
                : null;
            return { availability, historyStart };
        },

        requestAccess: access.request,
        openHealthSettings: access.openSettings,
        seemsRefused: async () => false,

        async admit(type) {
            if (!(await isGranted(type))) throw new HealthError('noAccess');
        },

        async codeOf(error, type) {
            if (/quota|rate limit/i.test(error.message)) return 'quota';
            if (error.code !== 'PERMISSION_ERROR') return 'failed';
            // A read from the background is refused in the same words as a revoked one.
            access.forget();
            return (await isGranted(type).catch(() => true)) ? 'failed' : 'noAccess';
        },
        forget: access.forget,

        nativeTypesOf: (type) => [createAggregates(RECORDS[type], sessions.isAbroad)],
        // A read finds a session by its start, and one can be left running for days.
        workoutLookBack: 31 * DAY,
        readWorkouts: sessions.read,
    });

    return {
        ...source,

        /** Health Connect has no exercise minutes, so session time stands in. */
        async querySamples(type, start, end, options = {}) {
            if (type !== 'exerciseMinutes') return source.querySamples(type, start, end, options);
            const { spans = [{ start, end }], now = Date.now() } = options;
            return amountsIn(spans, minutesOf(await readActivities(source, { start, end }, now)))
                .filter((amount) => amount.value > 0)
                .map((amount) => ({
                    ...amount,
                    end: Math.min(amount.end, now),
                    type,
                    sourceWorkoutId: null,
                }));
        },
    };
}
