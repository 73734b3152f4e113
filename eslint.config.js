const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A feature may use those on the lines above its own, and only through their index.
const LAYERS = [
  ['preferences', 'account'],
  ['imams', 'checkout', 'push'],
  ['prayer'],
  ['trip', 'quran', 'duas'],
  ['rites', 'qibla', 'giving', 'sacrifices', 'visa', 'insurance', 'guides', 'updates'],
  ['home', 'checklist', 'activity', 'staff', 'me', 'settings', 'widgets'],
  ['shell'],
];

const featureZones = LAYERS.flatMap((layer, depth) =>
  layer.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [
      feature,
      ...LAYERS.slice(0, depth)
        .flat()
        .map((lower) => `${lower}/index.ts`),
    ],
    message: 'A feature uses only lower features, through their index.ts.',
  })),
);

const zones = [
  { target: ['index.ts', 'src', 'core', 'functions', 'scripts'], from: ['dev', 'test'] },
  { target: 'dev', from: 'test' },
  { target: 'core', from: ['src', 'functions', 'scripts'] },
  { target: 'functions', from: ['src', 'scripts'] },
  { target: 'src', from: ['functions', 'scripts'] },
  { target: ['src/ui', 'src/platform', 'src/services'], from: ['src/features', 'src/app'] },
  { target: ['src/platform', 'src/services'], from: 'src/ui' },
  { target: 'src/features', from: 'src/app' },
  ...featureZones,
];

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const forbidImports = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'build',
    'dev/build',
    'test/bench/empty-app/build',
    '.cache',
    '**/.expo',
    'assets',
    'test-results',
    '**/*.generated.*',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and they parse every dependency again to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-empty': 'error',
    },
  },
  forbidImports(
    ['core/**'],
    ['react', 'react-*', 'expo*', 'firebase*', 'node:*'],
    'core is pure TypeScript.',
  ),
  forbidImports(
    ['src/{app,features,ui}/**'],
    [
      'firebase',
      '@react-native-async-storage/*',
      'expo-location',
      'expo-network',
      'expo-notifications',
      'expo-haptics',
      'i18next',
      'react-i18next',
    ],
    'Use its module in src/platform.',
  ),
]);
