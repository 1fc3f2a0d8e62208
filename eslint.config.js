const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/, from the top layer down. A layer imports only from those below it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores', 'api'],
  ['services', 'theme', 'utils', 'i18n', 'config'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  // The types in src/api/generated describe the domain, so every layer may use them.
  except: ['./generated'],
  message: `Imports point down the layers: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
}));

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './server'],
  message: 'Production code receives its fakes from the entry point and imports none.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/api/generated',
    '**/dist',
    '**/.expo',
    '.cache',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The compiler makes these checks, which otherwise parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
      'no-console': 'error',
    },
  },
  {
    // Playwright passes fixtures a callback named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
