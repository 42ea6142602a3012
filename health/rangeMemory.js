import { subtract, union } from '../stats/spans';

const MOST_READS = 32;

/**
 * Remembers what `read(start, end)` returned, so that a range costs one call for what is missing from it, and
 * queries that run at the same time share that call. A failed read is not remembered.
 */
export function createRangeMemory(read) {
    let reads = [];

    function fetch(start, end) {
        const entry = { start, end, rows: read(start, end) };
        entry.rows.catch(() => (reads = reads.filter((other) => other.rows !== entry.rows)));
        reads = [...reads.filter((other) => other.start < start || other.end > end), entry].slice(
            -MOST_READS,
        );
        return entry;
    }

    return {
        /** The reads that cover the range, oldest first, each as `{ start, end, rows }`. */
        cover(start, end) {
            const found = reads.filter((entry) => entry.start < end && entry.end > start);
            const gaps = subtract([{ start, end }], union(found));
            if (gaps.length) found.push(fetch(gaps[0].start, gaps[gaps.length - 1].end));
            return Promise.all(found.map(async (entry) => ({ ...entry, rows: await entry.rows })));
        },

        forgetFrom(edge) {
            reads = reads
                .filter((entry) => entry.start < edge)
                .map((entry) => ({ ...entry, end: Math.min(entry.end, edge) }));
        },
    };
}
