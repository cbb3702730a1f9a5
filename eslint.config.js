const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** What each part of the app may import, besides itself. */
const MAY_IMPORT = {
  'index.ts': ['platform', 'targets', 'ui', 'start.tsx'],
  'start.tsx': ['state'],
  app: ['ui', 'state', 'theme'],
  ui: ['state', 'theme', 'core'],
  state: ['core'],
  theme: [],
  core: [],
  platform: ['core'],
  targets: ['theme', 'core'],
};
const PARTS = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'scripts'];

const zones = Object.entries(MAY_IMPORT).map(([part, allowed]) => ({
  target: `./${part}`,
  from: PARTS.filter((other) => other !== part && !allowed.includes(other)).map((o) => `./${o}`),
  message: `${part} may import ${allowed.join(', ') || 'only itself'}.`,
}));

/** The preview and the tests have all of these. Phones lack them, or differ in them. */
const NOT_ON_PHONES = {
  globals: `Buffer crypto document FinalizationRegistry indexedDB Intl Iterator localStorage navigator
    SharedArrayBuffer WebAssembly window Worker`,
  methods: `fromAsync groupBy localeCompare toLocaleDateString toLocaleString toLocaleTimeString
    toSorted withResolvers`,
};
const notOnPhones = (kind, key) =>
  NOT_ON_PHONES[kind]
    .split(/\s+/)
    .map((name) => ({ [key]: name, message: 'It cannot be relied on in Hermes.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', 'test-results/']),
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-restricted-paths': ['error', { zones }],
      'react-hooks/exhaustive-deps': 'error',
      // These parse every imported package to check what TypeScript already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['core/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native)',
              allowTypeImports: true,
              message: 'core/ is plain TypeScript that runs under Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,ui,state,core,targets}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'Reach the outside through Services.' },
        { name: '__DEV__', message: 'Only the dev entry hands stand-ins in.' },
        ...notOnPhones('globals', 'name'),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the clock in Services.' },
        ...notOnPhones('methods', 'property'),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
          message: 'VoiceOver cannot step it. Use sliderProps.',
        },
      ],
    },
  },
]);
