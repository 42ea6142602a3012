const project = (platform, folders) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const [packages, ...others] = preset.transformIgnorePatterns;
    return {
        preset: `jest-expo/${platform}`,
        testEnvironment: '<rootDir>/tests/support/environment.js',
        setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
        testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test?(.${platform}).js?(x)`),
        // The HealthKit binding gives React Native its TypeScript source.
        transformIgnorePatterns: [packages.replace('(?!(', '(?!(@kingstinct|'), ...others],
        modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/build/'],
    };
};

// What does not depend on the platform runs once.
module.exports = {
    testTimeout: 400_000,
    projects: [
        project('ios', ['health', 'screens', 'logic', 'native']),
        project('android', ['health', 'screens']),
    ],
};
