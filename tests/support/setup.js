import 'react-native-gesture-handler/jestSetup';
import { NativeModules, PermissionsAndroid } from 'react-native';
import * as simulated from './stores/boundary';

jest.mock('react-native-nitro-modules', () => require('./stores/boundary'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

NativeModules.HealthConnect = simulated.HealthConnect;
PermissionsAndroid.check = simulated.PermissionsAndroid.check;

beforeEach(() => setZone('Europe/Berlin'));
