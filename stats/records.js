/** Whether a sample or workout can have happened. `value` is its value or its duration. */
export const isPossible = ({ start, end }, value, now) =>
    start <= now && end >= start && Number.isFinite(value) && value >= 0;
