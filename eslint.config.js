const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

// A feature imports only the features listed before it.
const FEATURES = [
  'auth',
  'notifications',
  'event',
  'activity',
  'fundraising',
  'milestones',
  'teams',
  'map',
  'home',
  'settings',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**/*.{js,ts,tsx}'];

const featureZones = FEATURES.map((feature, index) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature, ...FEATURES.slice(0, index).map((earlier) => `${earlier}/index.ts`)],
  message: 'Import only features earlier in FEATURES, through their index.ts.',
}));

const layerZones = [
  {
    target: ['src/session', 'src/navigation', 'src/platform', 'src/App.tsx'],
    from: 'src/features',
    except: FEATURES.map((feature) => `${feature}/index.ts`),
    message: 'Import a feature through its index.ts.',
  },
  {
    target: ['src/features', 'src/shared'],
    from: ['src/session', 'src/navigation', 'src/App.tsx'],
    message: 'Use the contexts in src/shared instead.',
  },
  { target: 'src/shared', from: 'src/features', message: 'src/shared cannot import a feature.' },
  {
    target: ['src/features', 'src/shared', 'src/session', 'src/navigation', 'src/App.tsx'],
    from: 'src/platform',
    message: 'Only entry points import src/platform.',
  },
  {
    target: ['index.ts', 'app.config.ts', 'src', 'core', 'functions', 'plugins'],
    from: ['dev', 'tests'],
    message: 'Production code cannot import dev/ or tests/.',
  },
  { target: ['core', 'functions'], from: 'src', message: 'Move shared logic to core.' },
  { target: ['core', 'src'], from: 'functions', message: 'Move shared logic to core.' },
];

module.exports = defineConfig(
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expoConfig,
  {
    // These rules parse every imported library to repeat checks that tsc makes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [i18next.configs['flat/recommended']],
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
);
