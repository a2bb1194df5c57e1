const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['screens'],
  ['components', 'contexts', 'hooks'],
  ['services', 'store'],
  ['lib', 'locales'],
  ['constants', 'domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'server', 'src/api', 'test-results']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(test)?/', 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript makes these checks, much faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: ['./dev', './test'] }, ...layerZones] },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'It bundles every icon font. Use <Icon>.' },
        { name: 'date-fns', message: 'It bundles every function. Import date-fns/<function>.' },
      ],
    },
  },
]);
