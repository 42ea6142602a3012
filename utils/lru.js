/** A map that drops its least recently used entry once it holds more than `limit`. */
export function createLru(limit) {
    const entries = new Map();

    function set(key, value) {
        entries.delete(key);
        entries.set(key, value);
        if (entries.size > limit) entries.delete(entries.keys().next().value);
        return value;
    }

    return { set, get: (key) => (entries.has(key) ? set(key, entries.get(key)) : undefined) };
}
