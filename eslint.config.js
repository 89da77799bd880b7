import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

export default [
  { ignores: ['web', 'data', 'demo-data', 'test-results', 'frontend/dist', 'frontend/.expo'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['frontend/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['domain/**/*.test.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        ...globals.commonjs,
        process: 'readonly',
        __DEV__: 'readonly',
      },
    },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/__tests__/**', 'frontend/testing/**', 'frontend/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['domain/**', 'frontend/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes may lack it.' }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro keeps the whole package. Import date-fns/<name>.' },
        { name: '@expo/vector-icons', message: 'Use components/Icon.' },
      ],
    },
  },
];
