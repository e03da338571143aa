const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const testFiles = [
  '**/*.test.{ts,tsx}',
  '**/test-support/**',
  'e2e/**/*.{spec,screenshots,turn}.ts',
];

const bareZod = { regex: '^zod(/v4.*)?$', message: "Import { z } from 'zod/v3'." };
const directMoment = { regex: '^moment', message: "Use '@seaglass/domain/time'." };
const firebaseSdk = {
  regex: '^firebase(/|$)',
  allowTypeImports: true,
  message: 'Only services and adapters call Firebase.',
};

/** Forbids reaching `directories` through `@/`, a workspace name or a relative path. */
function forbidDirectories(directories, options) {
  return {
    regex: `^(@/|@seaglass/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    message: 'Imports run one way: route, component, store, service, adapter, domain.',
    ...options,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [bareZod, ...patterns] }] },
  };
}

/** A layer may name the types of the layers in `typeOnlyLayers`, but not load them. */
function restrictMobileLayer(files, forbiddenLayers, typeOnlyLayers, extraPatterns = []) {
  return restrictImports(files, [
    directMoment,
    forbidDirectories(['dev', 'backend', 'test-support', 'app', ...forbiddenLayers]),
    ...typeOnlyLayers.map((layer) => forbidDirectories([layer], { allowTypeImports: true })),
    ...extraPatterns,
  ]);
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'mobile/{ios,android}']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { patterns: [bareZod] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
      // These parse every imported package, which takes minutes. TypeScript checks the same.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    linterOptions: { noInlineConfig: true },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These rules assume code that Metro bundles.
    files: ['backend/**', 'e2e/**', 'benchmarks/**', 'dev/**', 'mobile/scripts/**'],
    ignores: ['dev/mobile/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright requires a destructuring pattern even in a fixture that depends on nothing.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },

  restrictImports(
    ['domain/**'],
    [
      forbidDirectories(['dev', 'backend', 'mobile']),
      { regex: '^(node:|firebase|react|expo)', message: 'The domain does no I/O.' },
    ]
  ),
  restrictImports(
    ['backend/**'],
    [directMoment, forbidDirectories(['dev', 'mobile', 'test-support'])]
  ),
  restrictMobileLayer(['mobile/**'], [], []),
  restrictMobileLayer(['mobile/{app,components,hooks}/**'], [], ['services'], [firebaseSdk]),
  restrictMobileLayer(['mobile/stores/**'], ['components', 'hooks'], [], [firebaseSdk]),
  restrictMobileLayer(['mobile/services/**'], ['components', 'hooks', 'stores'], []),
  restrictMobileLayer(['mobile/adapters/**'], ['hooks', 'stores'], []),
]);
