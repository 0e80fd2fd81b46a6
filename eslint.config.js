import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

export default [
  { ignores: ['android/', 'ios/', 'out/', 'coverage/'] },
  // The preset's Flow block is left out: there is no Flow here, and its plugin fails on ESLint 9.
  ...reactNative.filter(block => !block.plugins?.['ft-flow']),
  {
    languageOptions: { globals: globals.node },
    rules: {
      // `void promise` marks work that is left to run on purpose.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
];
