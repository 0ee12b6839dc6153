const PLATFORM_INDEPENDENT_DIRECTORIES = '<rootDir>/src/(api|domain|export|store|sync)/';
const PROJECT_SOURCE_FILES = '^(?!.*/node_modules/).*\\.tsx?$';

const sharedOptions = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dev/dist|dev/package.json)'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  setupFilesAfterEnv: ['./jest.setupAfterEnv.js'],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@bittingz|gifted-charts-core|standard-navigation|uuid))',
  ],
};

/** jest-expo's preset for `platform`, with React Compiler on as in the app's bundles. */
function createProject(platform, ignoredPattern) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform,
    supportsReactCompiler: true,
  };
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    transform: { [PROJECT_SOURCE_FILES]: ['babel-jest', { caller }] },
    testPathIgnorePatterns: ['/node_modules/', ignoredPattern],
  };
}

module.exports = {
  // The default keeps one core free, which halves the speed on a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first screen test also compiles React Native's lazy modules.
  testTimeout: 180_000,
  projects: [
    createProject('ios', '\\.android\\.test\\.'),
    createProject('android', PLATFORM_INDEPENDENT_DIRECTORIES),
  ],
};
