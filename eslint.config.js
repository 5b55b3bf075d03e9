const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const createLayerZone = (layer, higherLayers) => ({
  target: `./src/${layer}`,
  from: higherLayers.map((name) => `./src/${name}`),
});

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'e2e/.output', 'src/services/generated'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These rules parse every imported package to repeat checks that TypeScript makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB of bytecode.',
            },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use useConfirm or useToast.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './server', './test', './e2e'] },
            createLayerZone('components', ['screens']),
            createLayerZone('hooks', ['screens']),
            createLayerZone('store', ['screens', 'components', 'hooks']),
            createLayerZone('services', ['screens', 'components', 'hooks', 'store']),
            createLayerZone('adapters', ['screens', 'hooks', 'store']),
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/**'],
    languageOptions: {
      globals: { jest: 'readonly', afterEach: 'readonly', beforeEach: 'readonly' },
    },
  },
  // Playwright's fixtures call a parameter named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
