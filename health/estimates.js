// Some trackers keep one total a day, which the store spreads evenly. Such a day shows itself without a further
// read: each of its pieces holds exactly its share of the day's total.

const TOLERANCE = 1e-5;

// Where the store rounds down, one piece can hold its share by chance.
const WITNESSES_WHEN_ROUNDED = 3;

/** How many of a day's pieces show that its total is spread evenly over `length`: none, if one disagrees. */
function witnesses(pieces, total, length, slack) {
    const holdsShare = ({ start, end, value }) =>
        Math.abs(value - (total * (end - start)) / length) <= slack + total * TOLERANCE;
    if (!pieces.every(holdsShare)) return 0;
    return pieces.filter(({ start, end, value }) => value > 0 && end - start < length).length;
}

/** The days whose pieces are only estimates. Each day is `{ start, end, total, pieces }`. */
export function evenDays(days, now, roundsDown) {
    const slack = roundsDown ? 1 : 0;
    const even = [];
    let agreeing = 0;
    let examined = 0;
    for (const day of days.filter(({ total }) => total > 0)) {
        const { start, end, total, pieces } = day;
        let count = witnesses(pieces, total, end - start, slack);
        if (count === 0 && now < end) {
            // Today's record may also end now.
            const elapsed = pieces.filter((piece) => piece.start <= now);
            count = witnesses(elapsed, total, now - start, slack);
        }
        if (count > 0) even.push(day);
        agreeing += count;
        examined += pieces.length;
    }
    return roundsDown && agreeing < Math.min(WITNESSES_WHEN_ROUNDED, examined) ? [] : even;
}
