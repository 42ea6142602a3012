import { getCalendars, getLocales } from 'expo-localization';

// A browser tells only its region, so these stand in for the phone's own settings.
const SYSTEM_BY_REGION = { US: 'us', LR: 'us', MM: 'us', GB: 'uk' };
const SUNDAY_REGIONS = 'US CA MX BR JP KR TW HK IL IN PH ZA SA PT CO PE TH ID SG PK'.split(' ');
const SATURDAY_REGIONS = 'EG IR IQ JO KW QA BH OM DZ LY SD SY AF'.split(' ');

export const deviceZone = () => getCalendars()[0].timeZone;

export function defaultPreferences() {
    const [{ measurementSystem, regionCode }] = getLocales();
    const system = measurementSystem ?? SYSTEM_BY_REGION[regionCode] ?? 'metric';
    const regionalStart = SUNDAY_REGIONS.includes(regionCode)
        ? 1
        : SATURDAY_REGIONS.includes(regionCode)
          ? 7
          : 2;
    return {
        distanceUnit: system === 'metric' ? 'km' : 'mi',
        elevationUnit: system === 'us' ? 'ft' : 'm',
        weekStart: getCalendars()[0].firstWeekday ?? regionalStart,
        comparisonMode: 'previous',
        sourceMode: 'all',
        theme: 'system',
        lastPeriodKind: 'week',
        onboardingDone: false,
    };
}
