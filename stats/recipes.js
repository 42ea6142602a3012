import { edgesOf, indexAfter, intersect, splitAt, subtract, sumOf, union } from './spans';
import { minutesOf, spreadOver } from './workouts';

// A recipe turns what the store holds into amounts. It is given `buckets` (the spans to fill), `activities()`
// (those that touch them) and `amounts(type, spans)` (the store's total for each span).

export const METRES_PER_FLIGHT = 3;

const activeTime = (activities) => union(activities.flatMap((activity) => activity.active));

const activeEdges = (activities) => activities.flatMap((activity) => edgesOf(activity.active));

const asMetres = (flights) =>
    flights.map((amount) => ({ ...amount, value: amount.value * METRES_PER_FLIGHT }));

/** The amounts in an activity's active time. They must have been split at its edges. */
const amountsDuring = (activity, amounts) =>
    activity.active.flatMap((span) =>
        amounts.slice(indexAfter(amounts, span.start), indexAfter(amounts, span.end)),
    );

export const allDay = (type) => (read) => read.amounts(type, read.buckets);

export const allDayFlights = async (read) => asMetres(await read.amounts('flights', read.buckets));

export const insideWorkouts = (type) => async (read) =>
    read.amounts(type, intersect(activeTime(await read.activities()), read.buckets));

export const workoutMinutes = async (read) => minutesOf(await read.activities());

export const workoutCount = async (read) =>
    (await read.activities()).map(({ start }) => ({ start, end: start, value: 1 }));

/** The samples inside workouts, topped up to each workout's own distance. */
export async function workoutDistance(read) {
    const activities = await read.activities();
    const measured = activities.filter((activity) => activity.distance !== null);
    // A shortfall depends on the whole workout, also the part outside the buckets.
    const time = union([...intersect(activeTime(activities), read.buckets), ...activeTime(measured)]);
    const inside = await read.amounts(
        'distance',
        splitAt(time, [...edgesOf(read.buckets), ...activeEdges(measured)]),
    );
    const shortfalls = measured.flatMap((activity) =>
        spreadOver(activity, Math.max(0, activity.distance - sumOf(amountsDuring(activity, inside)))),
    );
    return [...inside, ...shortfalls];
}

/** Health Connect keeps ascent apart from its sessions. What two of them share goes to the earlier one. */
async function withRecordedAscent(activities, read) {
    const lacking = activities.filter((activity) => activity.ascent === null);
    if (lacking.length === 0) return activities;
    const gains = await read.amounts('ascent', splitAt(activeTime(lacking), activeEdges(lacking)));
    const unclaimed = new Set(gains);
    return activities.map((activity) => {
        if (activity.ascent !== null) return activity;
        const ascent = sumOf(amountsDuring(activity, gains).filter((gain) => unclaimed.delete(gain)));
        return ascent > 0 ? { ...activity, ascent } : activity;
    });
}

/** Each workout's own ascent, and flights in the active time that no such workout covers. */
export async function workoutAscent(read) {
    const activities = await withRecordedAscent(await read.activities(), read);
    const measured = activities.filter((activity) => activity.ascent !== null);
    const uncovered = subtract(activeTime(activities), activeTime(measured));
    const flights = await read.amounts('flights', intersect(uncovered, read.buckets));
    return [...measured.flatMap((activity) => spreadOver(activity, activity.ascent)), ...asMetres(flights)];
}
