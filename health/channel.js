import { sumOf } from '../stats/spans';
import { clockOf, dayOf, startOfDay } from '../utils/calendar';
import { createLru } from '../utils/lru';
import { evenDays } from './estimates';
import { batchHours } from './pieces';
import { createRangeMemory } from './rangeMemory';

// Room for every stretch of five years and their comparison, so that a load in several tries can finish.
const MOST_PIECES = 30_000;

function sumBetween(values, first, last) {
    let sum = 0;
    for (let at = first; at <= last; at++) sum += values[at];
    return sum;
}

/**
 * One native type of a store, with its memory. `native` has:
 * - `readDays(first, next, now)`: `{ day, value }` rows of daily totals
 * - `readSpan(start, end, now)`: one total
 * - `readHours(start, end, now)`, optional: the totals of consecutive hours
 * - `roundsDown`, optional: whether each answer loses its fraction
 * - `isAbroad(day)`, optional: whether the day's total may cover other hours than the local day
 */
export function createChannel(native) {
    const dayMemory = createRangeMemory(async (first, next) => {
        // The stores cut every day at the clock time of the first, so that one must have a midnight.
        const from = clockOf(startOfDay(first)) === 0 ? first : first - 1;
        const rows = await native.readDays(from, next, readAt);
        if (rows.length === 0) return null;
        const totals = new Float64Array(next - first);
        // Without a JIT, an index is much faster than an iterator.
        for (let at = 0, count = rows.length; at < count; at++) {
            const { day, value } = rows[at];
            if (day >= first && day < next && value > 0 && value < Infinity) totals[day - first] = value;
        }
        return totals;
    });
    // A piece stays valid while the totals of its days stay the same, so a refresh re-reads only what changed.
    const pieceMemory = createLru(MOST_PIECES);
    let readAt = null;
    let refreshes = 0;

    /** Returns a function that sums the daily totals from `first` to `last`, or null when there are none. */
    async function readTotals(first, last, now) {
        readAt ??= now;
        if (now !== readAt && last >= dayOf(Math.min(readAt, now))) {
            dayMemory.forgetFrom(dayOf(Math.min(readAt, now)));
            readAt = now;
        }
        const reads = await dayMemory.cover(first, last + 1);
        if (reads.every(({ rows }) => rows === null)) return null;
        const totals = new Float64Array(last + 1 - first);
        for (const { start, end, rows } of reads) {
            const from = Math.max(start, first);
            const to = Math.min(end, last + 1);
            if (rows) totals.set(rows.subarray(from - start, to - start), from - first);
            else totals.fill(0, from - first, to - first);
        }
        return (days) => sumBetween(totals, days.first - first, days.last - first);
    }

    /** The value of each piece. `derived` ones are left at zero, and `schedule` runs the native calls. */
    async function readPieces(pieces, derived, totalOf, now, schedule) {
        const values = new Array(pieces.length).fill(0);
        const keyOf = ({ start, end }) => `${start} ${end}`;
        const bases = pieces.map((piece) =>
            native.isAbroad?.(piece.first) ? -1 - refreshes : totalOf(piece),
        );
        const missing = [];
        pieces.forEach((piece, index) => {
            if (bases[index] === 0 || derived.has(index)) return;
            const known = pieceMemory.get(keyOf(piece));
            if (known?.basis === bases[index]) values[index] = known.value;
            else missing.push(index);
        });

        async function readBatch(batch) {
            const { start } = pieces[batch[0]];
            const { end } = pieces[batch[batch.length - 1]];
            const found =
                batch.length > 1
                    ? await native.readHours(start, end, now)
                    : [await native.readSpan(start, end, now)];
            batch.forEach((index, at) => {
                values[index] = found[at];
                pieceMemory.set(keyOf(pieces[index]), { basis: bases[index], value: found[at] });
            });
        }

        const batches = native.readHours ? batchHours(missing, pieces) : missing.map((index) => [index]);
        await Promise.all(batches.map((batch) => schedule(() => readBatch(batch))));
        return values;
    }

    /** Gives a day that was read in full the fractions that rounding took from its pieces. */
    function restoreFractions({ total, pieces }) {
        const sum = sumOf(pieces);
        if (sum === 0 || sum >= total || total - sum > pieces.length) return;
        for (const piece of pieces) piece.value *= total / sum;
    }

    return {
        /** The runs and pieces of a division (see pieces.js), each with its value. */
        async read({ first, last, runs, pieces, days }, now, schedule) {
            const found = await readTotals(first, last, now);
            // Most of HealthKit's distance types are empty.
            if (!found && !native.isAbroad) return [];
            const totalOf = found ?? (() => 0);
            const wholeDays = runs.map((run) => ({ start: run.start, end: run.end, value: totalOf(run) }));
            if (pieces.length === 0) return wholeDays;

            // Of a day in two pieces, as at a comparison's cut, the second is what the first leaves.
            const halved = days.filter(
                ({ day, isTiled, indexes }) => isTiled && indexes.length === 2 && !native.isAbroad?.(day),
            );
            const derived = new Set(halved.map(({ indexes }) => indexes[1]));
            const values = await readPieces(pieces, derived, totalOf, now, schedule);
            for (const index of derived)
                values[index] = Math.max(0, totalOf(pieces[index]) - values[index - 1]);

            const filled = pieces.map(({ start, end }, index) => ({ start, end, value: values[index] }));
            const filledDays = days.map((group) => ({
                ...group,
                total: totalOf({ first: group.day, last: group.day }),
                pieces: group.indexes.map((index) => filled[index]),
            }));
            for (const day of evenDays(filledDays, now, native.roundsDown)) {
                for (const piece of day.pieces) piece.isEstimated = true;
            }
            if (native.roundsDown) filledDays.filter((day) => day.isTiled).forEach(restoreFractions);
            return wholeDays.concat(filled);
        },

        forget() {
            dayMemory.forgetFrom(-Infinity);
            refreshes += 1;
        },
    };
}
