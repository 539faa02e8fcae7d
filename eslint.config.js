const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['src/shared', 'src/entities', 'src/features', 'src/widgets', 'app'];
const zones = LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1) }));
// Hermes lacks the first two; the rest would contact a server.
const BANNED = [
    'toSorted',
    'groupBy',
    'getExpoPushTokenAsync',
    'setAutoServerRegistrationEnabledAsync',
    'verifyPurchaseWithProvider',
];

module.exports = [
    { ignores: ['dist', '.expo', 'test-results'] },
    ...expo,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'no-restricted-imports': ['error', { name: 'react-native', importNames: ['Text', 'Alert'] }],
            'no-restricted-properties': ['error', ...BANNED.map(property => ({ property }))],
        },
    },
    {
        // The planner, and the entities that it rests on, run in plain Node too.
        files: ['src/entities/{plan,break,calendar,training}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        'react*',
                        '@react-*',
                        'expo*',
                        '@shared/ui/*',
                        '@entities/agenda/*',
                        '@entities/day-load/*',
                    ],
                },
            ],
        },
    },
    { files: ['tests/**', 'bench/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
];
