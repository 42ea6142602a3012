import {
    AuthorizationRequestStatus,
    getEarliestAuthorizedSampleDates,
    getRequestStatusForAuthorization,
    isHealthDataAvailable,
    queryStatisticsForQuantity,
    requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { createSource } from '../createSource';
import { HealthError } from '../errors';
import { createStatistics } from './statistics';
import { quantitiesOf, typesToRead } from './types';
import { readWorkouts } from './workouts';

// Errors arrive as text, with HKError's number in it.
const ERROR_CODES = { 1: 'noAccess', 2: 'noAccess', 4: 'noAccess', 5: 'noAccess', 6: 'locked' };

export function createHealthKitSource() {
    const typesWithData = new Set();
    let isKnownAsked = false;

    /** iOS tells whether it has asked, never what the user answered. */
    async function wasAsked() {
        isKnownAsked ||=
            isHealthDataAvailable() &&
            (await getRequestStatusForAuthorization({ toRead: typesToRead() })) ===
                AuthorizationRequestStatus.unnecessary;
        return isKnownAsked;
    }

    return createSource({
        about: {
            name: 'Apple Health',
            types: [
                'Steps',
                'Distance, for every sport',
                'Flights climbed',
                'Active energy',
                'Exercise minutes',
                'Workouts',
            ],
            directions: 'In the Health app, tap your picture, then Apps, then Health Stats.',
            hidesRefusals: true,
        },

        getPermissionStatus: async () => ((await wasAsked()) ? 'granted' : 'notDetermined'),

        async getLimits() {
            if (!isHealthDataAvailable()) return { availability: 'unsupported', historyStart: null };
            const floors = (await wasAsked())
                ? Object.values(await getEarliestAuthorizedSampleDates(typesToRead()))
                : [];
            return { availability: 'available', historyStart: floors.length ? Math.max(...floors) : null };
        },

        async requestAccess() {
            if (isHealthDataAvailable()) await requestAuthorization({ toRead: typesToRead() });
        },

        // The app's own page in Settings has no Health switches.
        openHealthSettings: () => Linking.openURL('x-apple-health://'),

        /** A refusal looks like no data, and hardly any iPhone has never counted a step. */
        async seemsRefused() {
            const [{ id, unit }] = quantitiesOf('steps');
            if (typesWithData.has(id) || !(await wasAsked())) return false;
            const { sumQuantity } = await queryStatisticsForQuantity(id, ['cumulativeSum'], { unit });
            if (sumQuantity?.quantity > 0) typesWithData.add(id);
            return !typesWithData.has(id);
        },

        async admit() {
            if (!(await wasAsked())) throw new HealthError('noAccess');
        },
        codeOf: (error) => ERROR_CODES[/Code=(\d+)/.exec(error.message)?.[1]] ?? 'failed',
        forget() {
            isKnownAsked = false;
            typesWithData.clear();
        },

        nativeTypesOf: (type) =>
            quantitiesOf(type).map((quantity) => createStatistics(quantity, (id) => typesWithData.add(id))),
        workoutLookBack: 0,
        readWorkouts,
    });
}
