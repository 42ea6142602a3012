import { createFakeHealthSource } from './fake/FakeHealthSource';
import { createSampleData } from './fake/sampleData';

export const createPlatformSource = () =>
    createFakeHealthSource(window.healthScenario ?? createSampleData(Date.now()));
