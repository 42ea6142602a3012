/** The record type behind each sample type, and where an aggregate keeps its value. */
export const RECORDS = {
    steps: {
        recordType: 'Steps',
        valueOf: (result) => result.COUNT_TOTAL,
        roundsDown: true,
        // The binding slices steps by the wall clock, which is wrong across a clock change and after travel.
        slicesByWallClock: true,
    },
    distance: { recordType: 'Distance', valueOf: (result) => result.DISTANCE.inMeters },
    flights: { recordType: 'FloorsClimbed', valueOf: (result) => result.FLOORS_CLIMBED_TOTAL },
    ascent: { recordType: 'ElevationGained', valueOf: (result) => result.ELEVATION_GAINED_TOTAL.inMeters },
    activeEnergy: {
        recordType: 'ActiveCaloriesBurned',
        valueOf: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
    },
    workouts: {
        recordType: 'ExerciseSession',
        valueOf: (result) => result.EXERCISE_DURATION_TOTAL.inSeconds,
    },
};

export const rangeOf = (start, end) => ({
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
});
