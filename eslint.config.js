const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, top layer first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'queries'],
  ['scoring'],
  ['session'],
  ['api'],
  ['device', 'theme', 'i18n'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: `Imports run one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to components/ or queries/.',
}));

const devZone = {
  target: ['./src', './index.ts', './app.config.ts'],
  from: ['./dev', './e2e'],
  message: 'Shipped code does not import dev/ or e2e/. Pass it in through DeviceAdapters.',
};

module.exports = defineConfig([
  globalIgnores(['**/*.gen.*', '**/dist/', '**/.expo/', 'server/', 'playwright-report/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      // These rules parse every imported package to repeat what tsc already checks.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'index.ts', 'app.config.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, devZone] }],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens a screen once on a double tap.',
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixture callback is named `use`, which these rules take for React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
