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

module.exports = {
  // The first render transforms the whole app.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/fresh-install.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
