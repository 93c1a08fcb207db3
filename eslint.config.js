const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const oversizedRootImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The root import bundles every icon. Import lucide-react-native/icons/NAME.',
  },
  {
    name: '@expo-google-fonts/dm-sans',
    message: 'The root import bundles every weight. Import @expo-google-fonts/dm-sans/WEIGHT.',
  },
];

/** Forbids `files` to import dev/ and the directories of src/ named in `higherLayers`. */
function restrictImports(files, higherLayers) {
  const patterns = [
    { regex: '(^|/)dev/', message: 'Production code must not import dev/.' },
    ...higherLayers.map((layer) => ({
      regex: `^(@|(\\.\\./)*\\.\\.)/${layer}/`,
      message: `This layer must not import src/${layer}/.`,
    })),
  ];
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: oversizedRootImports, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.dev-state',
    'coverage',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: oversizedRootImports }],
      // These rules parse every dependency to find what tsc already reports.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/screens/**'], ['app']),
  restrictImports(['src/{components,services}/**'], ['app', 'screens']),
  restrictImports(
    ['src/{api,hooks,localization,store,styles,utils}/**'],
    ['app', 'screens', 'components'],
  ),
]);
