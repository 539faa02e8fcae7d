module.exports = {
    testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
    moduleNameMapper: { '^@(features|entities|shared)/(.*)$': '<rootDir>/src/$1/$2' },
    transformIgnorePatterns: ['/node_modules/(?!@noble/|expo/|memoize-one/)'],
};
