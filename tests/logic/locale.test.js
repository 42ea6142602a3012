import { getCalendars, getLocales } from 'expo-localization';
import { defaultPreferences } from '../../utils/locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function defaultsOn(regionCode, measurementSystem = null, firstWeekday = null) {
    getLocales.mockReturnValue([{ regionCode, measurementSystem }]);
    getCalendars.mockReturnValue([{ firstWeekday }]);
    const { distanceUnit, elevationUnit, weekStart } = defaultPreferences();
    return [distanceUnit, elevationUnit, weekStart];
}

test.each([
    ['US', ['mi', 'ft', 1]],
    ['GB', ['mi', 'm', 2]],
    ['DE', ['km', 'm', 2]],
    ['JP', ['km', 'm', 1]],
    ['EG', ['km', 'm', 7]],
    [null, ['km', 'm', 2]],
])('the region %s alone gives %j', (region, expected) => {
    expect(defaultsOn(region)).toEqual(expected);
});

test('the phone’s own settings come before its region', () => {
    expect(defaultsOn('US', 'metric', 2)).toEqual(['km', 'm', 2]);
    expect(defaultsOn('DE', 'us', 1)).toEqual(['mi', 'ft', 1]);
});
