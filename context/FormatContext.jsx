import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { createFormat } from '../utils/format';
import { createQuantities } from '../utils/quantities';
import { usePreferences } from './PreferencesContext';

const FormatContext = createContext(null);

/** `{ format, quantities }` for the device's locale and the user's units. */
export const useFormat = () => useContext(FormatContext);

export function FormatProvider({ children }) {
    const [{ languageTag }] = useLocales();
    const [{ uses24hourClock }] = useCalendars();
    const { distanceUnit, elevationUnit } = usePreferences().preferences;
    const format = useMemo(() => createFormat(languageTag, uses24hourClock), [languageTag, uses24hourClock]);
    const value = useMemo(
        () => ({ format, quantities: createQuantities(format, { distanceUnit, elevationUnit }) }),
        [format, distanceUnit, elevationUnit],
    );
    return <FormatContext value={value}>{children}</FormatContext>;
}
