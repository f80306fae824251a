const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const PRODUCT = ['domain', 'server', 'app', 'forwarder'];

/** From the top down: each may import only those after it. */
const APP_TIERS = [
  'ui/containers',
  'ui/screens',
  'ui/components',
  'ui/layouts',
  'ui/presentation',
  'features',
  'common',
].map((tier) => `app/src/${tier}`);

const boundaries = [
  ...PRODUCT.map((target) => ({
    target,
    from: [...PRODUCT, 'dev', 'test'].filter((from) => from !== target && from !== 'domain'),
  })),
  ...APP_TIERS.slice(1).map((target, above) => ({ target, from: APP_TIERS.slice(0, above + 1) })),
  { target: ['app/src/features', 'app/src/common'], from: 'app/src/ui' },
  { target: 'server/src/common', from: 'server/src/features' },
];

const THROUGH_THE_INDEX = {
  group: ['~server/features/*/*', '~features/*/*'],
  message: "Import a feature through its folder's index.",
};

const noOwnClock = (message) => [
  'error',
  { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message },
  { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.strict.at(-1).rules },
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The compiler already checks these, and they make the linter parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: boundaries }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,server}/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [THROUGH_THE_INDEX] }] },
  },
  {
    files: ['server/src/{common,features}/**'],
    rules: { 'no-restricted-syntax': noOwnClock('Take the time from services.clock.') },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': noOwnClock('The domain is handed its time.'),
    },
  },
  { files: ['*.js'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures call a `use` that is not React's.
  { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
