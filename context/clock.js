import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { HOUR, startOfHour } from '../utils/calendar';
import { deviceZone } from '../utils/locale';

// A timer for the next hour alone would miss a clock that is set by hand or by the network.
const LONGEST_WAIT = 20_000;

/** Calls `onChange` on each return to the app and each new hour. Returns a function that stops it. */
export function watchClock(onChange) {
    const zone = deviceZone();
    let hour = startOfHour(Date.now());
    let timer;

    function check(hasReturned) {
        // Hermes keeps the old zone until it restarts, and everything remembered is cut at the old midnights.
        if (deviceZone() !== zone) {
            reloadAppAsync('The time zone changed');
            return;
        }
        const before = hour;
        hour = startOfHour(Date.now());
        if (hasReturned || (hour !== before && AppState.currentState !== 'background')) onChange();
        clearTimeout(timer);
        timer = setTimeout(() => check(false), Math.min(hour + HOUR - Date.now(), LONGEST_WAIT));
    }

    check(false);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check(true));
    return () => {
        clearTimeout(timer);
        subscription.remove();
    };
}
