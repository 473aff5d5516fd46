import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const developmentImports = {
  group: ['**/dev/**', '**/test/**', '**/tools/**', '@kids-stem/dev', '@kids-stem/tools'],
  message: 'Release code must not import from dev/, test/ or tools/.',
};

const iconIndexImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the package index adds 2 MB to the bundle.',
};

const reactNativeImports = {
  group: ['react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'src/api, src/storage and src/sync must run without React Native.',
};

export default defineConfig(
  globalIgnores(['**/.expo/', '**/dist/', 'output/']),
  {
    files: ['apps/mobile/**', 'dev/{preview,phone}/**'].map((glob) => `${glob}/*.{js,ts,tsx}`),
    extends: [expo],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [iconIndexImport], patterns: [developmentImports] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['apps/mobile/src/{api,storage,sync}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports, reactNativeImports] }],
    },
  },
);
