import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Shipped code must not import development or test code.',
};

const PLATFORM_IMPORTS = { regex: '^(node:|react|expo)', message: 'core is pure TypeScript.' };

const SERVICE_IMPORTS = {
  regex: 'axios|async-storage|react-native-audio-api|/services/(?!(.*/)?types$)',
  message: 'Screens and components reach services through stores and hooks.',
};

// A directory in core/src can import only those that precede it.
// prettier-ignore
const CORE_TOPICS = [
  'text', 'settings', 'rhythm', 'notation', 'setlist', 'sound',
  'timeline', 'stage', 'sync', 'library', 'files',
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'frontend/{ios,android}']),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: true },
    },
    rules: {
      // tsc checks these, without parsing each dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['{core,frontend,backend}/src/**/*.{ts,tsx}', 'frontend/index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(PLATFORM_IMPORTS),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Use a seeded generator.' },
      ],
    },
  },
  CORE_TOPICS.map((topic, index) => ({
    files: [`core/src/${topic}/**/*.ts`],
    ignores: TEST_FILES,
    rules: restrictImports(PLATFORM_IMPORTS, {
      regex: `^(\\.\\./)+(${CORE_TOPICS.slice(index).join('|')})/`,
      message: `${topic} can import only the directories that precede it in CORE_TOPICS.`,
    }),
  })),
  {
    files: ['frontend/src/{screens,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(SERVICE_IMPORTS),
  },
  {
    files: ['frontend/src/components/ui/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(SERVICE_IMPORTS, {
      regex: '^\\.\\./\\w',
      message: 'Generic components must not import the components of a feature.',
    }),
  },
  {
    files: ['frontend/src/hooks/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '/(screens|components)/',
      message: 'Hooks must not import screens or components.',
    }),
  },
  {
    files: ['frontend/src/store/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '/(screens|components|hooks)/',
      message: 'Stores must not import the interface.',
    }),
  },
  {
    files: ['frontend/src/services/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '/(screens|components|hooks|store)/',
      message: 'Services must not import stores or the interface.',
    }),
  },
);
