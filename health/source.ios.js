export { createHealthKitSource as createPlatformSource } from './healthKit/source';
