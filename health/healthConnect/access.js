import { Linking } from 'react-native';
import {
    SdkAvailabilityStatus,
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    openHealthConnectSettings,
    requestPermission,
} from 'react-native-health-connect';
import { RECORDS } from './types';

const PROVIDER_IN_PLAY_STORE = 'market://details?id=com.google.android.apps.healthdata';

// app.json must list each of these too, or no dialog appears.
const PERMISSIONS = [
    ...Object.values(RECORDS).map((record) => record.recordType),
    'ReadHealthDataHistory',
].map((recordType) => ({ accessType: 'read', recordType }));

const AVAILABILITY = {
    [SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
    // Also the answer when Health Connect is not installed.
    [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'needsInstall',
};

const readAvailability = async () => AVAILABILITY[await getSdkStatus()] ?? 'unsupported';

async function readState() {
    const availability = await readAvailability();
    if (availability !== 'available') return { availability, granted: [] };
    await initialize();
    const grants = (await getGrantedPermissions()).filter((grant) => grant.accessType === 'read');
    const isGranted = (type) => grants.some((grant) => grant.recordType === RECORDS[type].recordType);
    return { availability, granted: Object.keys(RECORDS).filter(isGranted) };
}

/** Whether Health Connect is there, and which sample types it lets the app read. */
export function createAccess() {
    let state = null;
    let dialog = null;

    const forget = () => {
        state = null;
    };

    function read() {
        if (!state) {
            state = readState();
            state.catch(forget);
        }
        return state;
    }

    async function ask() {
        forget();
        // The binding crashes the app, rather than rejecting, when it cannot show the dialog.
        if ((await read()).availability === 'available') await requestPermission(PERMISSIONS);
        forget();
    }

    return {
        read,
        forget,

        // The binding has one channel for the dialog's answer, so a second tap joins the first.
        request: () => (dialog ??= ask().finally(() => (dialog = null))),

        async openSettings() {
            if ((await readAvailability()) === 'available') openHealthConnectSettings();
            else await Linking.openURL(PROVIDER_IN_PLAY_STORE);
        },
    };
}
