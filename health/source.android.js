export { createHealthConnectSource as createPlatformSource } from './healthConnect/source';
