const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
  'supercluster',
  'kdbush',
  'tinybase',
  'moti',
  'gifted-charts-core',
  'temporal-',
];

/** The tests that reach code which differs between the platforms. The others run as an iPhone only. */
const BY_PLATFORM = '{account,charts,map,queue,shell}';

// The phone's wall clock. Workers inherit it.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  // The first render transforms the whole app.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/test/support/bundle-server.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${platform === 'ios' ? '*' : BY_PLATFORM}.test.{ts,tsx}`],
    setupFiles: ['<rootDir>/test/support/native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/fresh-install.ts'],
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transform-once.js', { platform }] },
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  })),
};
