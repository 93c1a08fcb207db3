const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/, lowest first. Each may import only those before it. */
const layers = [
  'styles',
  'utils',
  'services',
  'localization',
  'api',
  'store',
  'commands',
  'session',
  'sync',
  'presence',
  'notifications',
  'hooks',
  'components',
  'native',
  'screens',
  'app',
];

function listDirectories(path) {
  return readdirSync(`${__dirname}/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

const unorderedDirectories = listDirectories('src').filter((name) => !layers.includes(name));
if (unorderedDirectories.length > 0)
  throw new Error(`Add these directories of src/ to layers: ${unorderedDirectories.join(', ')}`);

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

/** Matches `../` at any depth. */
const PARENT_PATH = '(\\.\\./)+';

function createLayerPatterns(layer) {
  return layers.slice(layers.indexOf(layer) + 1).flatMap((higherLayer) => {
    const message = `src/${layer}/ must not import src/${higherLayer}/, which follows it in layers.`;
    if (higherLayer !== 'api') return { regex: `^(@/|${PARENT_PATH})${higherLayer}/`, message };
    // The generated types import nothing, so every layer may use them.
    return [
      { regex: `^(@/|${PARENT_PATH})api/(?!generated$)`, message },
      { regex: '^@/api/generated$', allowTypeImports: true, message },
    ];
  });
}

function createScreenPattern(screen) {
  const otherScreens = listDirectories('src/screens').filter((name) => name !== screen);
  return {
    regex: `^(@/screens/|${PARENT_PATH})(${otherScreens.join('|')})/`,
    message: 'A screen must not import another. Move what they share to components/ or hooks/.',
  };
}

/** Forbids `files` to import dev/ and whatever matches `forbiddenPatterns`. */
function restrictImports(files, forbiddenPatterns) {
  const patterns = [
    { regex: '(^|/)dev/', message: 'Production code must not import dev/.' },
    ...forbiddenPatterns,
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
  layers.map((layer) => restrictImports([`src/${layer}/**`], createLayerPatterns(layer))),
  listDirectories('src/screens').map((screen) =>
    restrictImports(
      [`src/screens/${screen}/**`],
      [...createLayerPatterns('screens'), createScreenPattern(screen)],
    ),
  ),
]);
