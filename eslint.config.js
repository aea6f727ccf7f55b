const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const iconBarrel = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the barrel bundles every icon.',
};

function restrictImports(...directories) {
  const group = directories.map((directory) => `**/${directory}/**`);
  return { 'no-restricted-imports': ['error', { paths: [iconBarrel], patterns: [{ group }] }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'dev/.data/',
    'test-results/',
    'playwright-report/',
    'util/api/apiTypes.d.ts',
  ]),
  expoConfig,
  prettierConfig,

  // Imports point one way: screens -> components -> context -> util.
  { files: ['App.js', 'navigation/**', 'screens/**'], rules: restrictImports('dev', 'device') },
  { files: ['components/**'], rules: restrictImports('dev', 'device', 'screens') },
  { files: ['context/**'], rules: restrictImports('dev', 'device', 'screens', 'components') },
  { files: ['util/**'], rules: restrictImports('dev', 'screens', 'components', 'context') },

  {
    files: ['**/*.mjs', '**/*.config.js', 'test/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    ...jestPlugin.configs['flat/recommended'],
  },
  {
    // Playwright's fixture callback is named `use`, like React's hook.
    files: ['**/*.mjs'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
