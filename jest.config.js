const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'make-plural',
];

// Large libraries with no Flow types. Compiling them with Babel doubles the start-up time of each
// worker when the cache is empty, as it is in CI.
const esbuildPackages = [
  'expo-router',
  'react-native-(chart-kit|gesture-handler|reanimated|screens|svg|worklets)',
  '@shopify/flash-list',
];

/** Returns the directories of src/ that hold a file whose behaviour depends on the platform. */
function listPlatformDirectories() {
  const sourceDirectory = path.join(__dirname, 'src');
  const directories = readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => path.join(sourceDirectory, file))
    .filter((file) => /\b(Platform|BackHandler)\./.test(readFileSync(file, 'utf8')))
    .map(path.dirname);
  return [...new Set(directories)];
}

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: testDirectories.map((directory) => `${directory}/**/*.test.ts?(x)`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    transform: {
      [`/node_modules/(${esbuildPackages.join('|')})/.*\\.[jt]sx?$`]:
        '<rootDir>/dev/testing/libraryTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>']),
    createProject('android', listPlatformDirectories()),
  ],
  // The first render of a test file transforms every route.
  testTimeout: 120_000,
  // A worker's heap grows with each file. A large one takes longer to free than the 500 ms that
  // Jest allows a worker to exit.
  workerIdleMemoryLimit: '400MB',
};
