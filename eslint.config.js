const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Imports run down this list, never up it. */
const LAYERS = [['navigation'], ['screens'], ['components'], ['hooks'], ['store'], ['services']];
const SHARED = ['device', 'i18n', 'theme'];

const folders = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...[...LAYERS, SHARED].slice(1).map((layer, above) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(0, above + 1).flat()),
    except: ['./routes.ts'],
    message: 'Imports run one way: screens, components, hooks, store, services.',
  })),
  {
    target: ['./src/!(__tests__)/**', './App.tsx', './index.tsx'],
    from: ['./dev', './content'],
    message: 'The app ships without dev/ and content/.',
  },
  {
    target: ['./src/!(__tests__|device)/**', './src/device/*.{ts,tsx}', './App.tsx'],
    from: './src/device/native',
    message: 'Only an entry point imports a real adapter.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns/locale', '@expo-google-fonts/lexend'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the one part that you need.',
          })
        ),
        { name: 'react-native', importNames: ['Alert'], message: 'Use the themed dialog.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
]);
