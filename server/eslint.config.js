import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A module may import only from the modules before it, which rules out cycles. */
const MODULE_ORDER = [
  'businesses',
  'auth',
  'notifications',
  'channels',
  'files',
  'crm',
  'delivery',
  'handoffs',
  'follow-ups',
  'calendar',
  'booking',
  'integrations',
  'customers',
  'assistant',
  'replies',
  'inbound',
  'messages',
  'chats',
  'webhooks',
  'follow-up-dispatch',
  'statistics',
  'team',
  'passwords',
  'account',
  'issues',
  'health',
];

function restrictImports(files, ...patterns) {
  const devPattern = {
    regex: '/(dev|test|bench|eval)/',
    message: 'Production code must not import development code.',
  };
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devPattern, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.cache', '.data'] },
  js.configs.recommended,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.ts'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false, allowAny: false },
      ],
    },
  },
  {
    // Response bodies and Vitest's matchers are typed as `any`.
    files: ['**/*.test.ts', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/restrict-template-expressions': 'off',
    },
  },
  {
    files: ['dev/simulator/public/*.js'],
    languageOptions: {
      globals: {
        document: 'readonly',
        fetch: 'readonly',
        setInterval: 'readonly',
        URLSearchParams: 'readonly',
      },
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/{adapters,db,http,i18n,jobs,realtime}/**'], {
    regex: '/modules/',
    message: 'Infrastructure must not import a module.',
  }),
  MODULE_ORDER.slice(0, -1).map((name, index) =>
    restrictImports([`src/modules/${name}/**`], {
      regex: `^(\\.\\./)+(${MODULE_ORDER.slice(index + 1).join('|')})/`,
      message: `The ${name} module may import only from modules before it in MODULE_ORDER.`,
    }),
  ),
);
