import { Platform } from 'react-native';
import { createPlatformSource } from '../../health/source';
import { boundary } from './stores/boundary';
import * as healthConnect from './stores/healthConnect';
import * as healthKit from './stores/healthKit';

export const isIos = Platform.OS === 'ios';

export const nativeTypeOf = (type) => (isIos ? healthKit : healthConnect).nativeTypeOf({ type });

/** Puts a simulated store under this platform's binding. */
export function installStore(content = {}, options = {}) {
    boundary.store = (isIos ? healthKit.createHealthKitStore : healthConnect.createHealthConnectStore)(
        options,
    );
    boundary.store.add(content);
    return boundary.store;
}

/** A simulated store, and the app's real source on top of it. */
export const openPhone = (content, options) => ({
    store: installStore(content, options),
    source: createPlatformSource(),
});
