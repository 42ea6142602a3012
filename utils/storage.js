// The two stored keys, in format 1 (docs/stored-data.md).
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHOICES } from '../constants/choices';
import { createQueue } from './queue';
import { parseDate } from './rangeInput';

const VERSION = 1;
const PREFERENCES = 'preferences';
const RANGES = 'savedRanges';

// Each change reads what is stored and writes it back, so they must take turns.
const inTurn = createQueue(1);

/** Stored data that is there, but that this version cannot read. */
export class UnreadableError extends Error {}

async function readDocument(key) {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    let document;
    try {
        document = JSON.parse(text);
    } catch {
        document = null;
    }
    if (document?.version === VERSION) return document;
    throw new UnreadableError(document?.version > VERSION ? 'from a newer version of the app' : 'damaged');
}

const writeDocument = (key, content) =>
    AsyncStorage.setItem(key, JSON.stringify({ version: VERSION, ...content }));

async function readValidPreferences() {
    const document = await readDocument(PREFERENCES).catch((error) => {
        if (!(error instanceof UnreadableError)) throw error;
    });
    const valid = Object.keys(CHOICES).filter((name) =>
        CHOICES[name].some(({ value }) => value === document?.[name]),
    );
    return Object.fromEntries(valid.map((name) => [name, document[name]]));
}

export const readPreferences = () => inTurn(readValidPreferences);

export const writePreferences = (defaults, changes) =>
    inTurn(async () =>
        writeDocument(PREFERENCES, { ...defaults, ...(await readValidPreferences()), ...changes }),
    );

async function readEntries() {
    const document = await readDocument(RANGES);
    if (document && !Array.isArray(document.ranges)) throw new UnreadableError('damaged');
    return document?.ranges ?? [];
}

/** The entries that can be shown, with their dates as days. */
function usable(entries) {
    return entries.flatMap((entry) => {
        const fields = [entry?.id, entry?.name, entry?.startDate, entry?.endDate];
        if (!fields.every((field) => typeof field === 'string' && field.trim() !== '')) return [];
        const [first, last] = [parseDate(entry.startDate).day, parseDate(entry.endDate).day];
        return first <= last ? [{ id: entry.id, name: entry.name, first, last }] : [];
    });
}

export const readRanges = () => inTurn(async () => usable(await readEntries()));

/** `change` gets every stored entry, so one that cannot be shown is still kept. Resolves to the new list. */
export const changeRanges = (change) =>
    inTurn(async () => {
        const ranges = change(await readEntries());
        await writeDocument(RANGES, { ranges });
        return usable(ranges);
    });

export const clearStorage = () => inTurn(() => AsyncStorage.multiRemove([PREFERENCES, RANGES]));
