const aliases = {
    '^@(widgets|features|entities|shared)/(.*)$': '<rootDir>/src/$1/$2',
    '^@(app|assets)/(.*)$': '<rootDir>/$1/$2',
};

const logic = {
    displayName: 'logic',
    testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
    moduleNameMapper: aliases,
    transformIgnorePatterns: ['/node_modules/(?!@noble/|expo/|memoize-one/)'],
};

const phone = platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/device/install.js'],
    moduleNameMapper: {
        ...aliases,
        '^@badrap/valita$': require.resolve('@badrap/valita'),
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
        '/node_modules/(?!@noble/|memoize-one/|react-native|@react-native/(?!babel-preset)|@?expo|@react-navigation/|standard-navigation/)',
    ],
});

module.exports = {
    testTimeout: 120_000,
    // Finished suites pile up in a worker's heap, and freeing over 1 GB can outlast the half second that Jest waits for an exit.
    workerIdleMemoryLimit: '400MB',
    projects: [logic, phone('ios'), phone('android')],
};
