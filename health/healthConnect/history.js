import { PermissionsAndroid } from 'react-native';
import { addMonths, dayOf, firstOfMonths, startOfDay } from '../../utils/calendar';
import { readPeriods } from './aggregates';

const HISTORY_PERMISSION = 'android.permission.health.READ_HEALTH_DATA_HISTORY';
const DAYS_ALWAYS_READABLE = 30;
const MONTHS_SEARCHED = 120;

const firstWithData = (rows) => Math.min(...rows.filter((row) => row.value > 0).map((row) => row.day));

async function oldestDay(record, before) {
    const from = firstOfMonths(addMonths(before, -MONTHS_SEARCHED), 1);
    const month = firstWithData(await readPeriods(record, from, before, 'MONTHS'));
    return month < before
        ? firstWithData(await readPeriods(record, month, addMonths(month, 1), 'DAYS'))
        : month;
}

/**
 * From when Health Connect's data can be trusted to be complete, or null for always. Without the history
 * permission it silently leaves out what is older than 30 days before the first grant. It never tells that date,
 * and before Android 14 not the permission either, so the oldest readable day stands in.
 */
export async function readHistoryStart(record, now) {
    if (await PermissionsAndroid.check(HISTORY_PERMISSION)) return null;
    const surelyReadable = dayOf(now) - DAYS_ALWAYS_READABLE;
    // When the search fails, the last 30 days are all that is sure. The cards report the failure.
    const oldest = await oldestDay(record, surelyReadable).catch(() => Infinity);
    // The oldest day itself may be cut short.
    return startOfDay(Math.min(oldest, surelyReadable) + 1);
}
