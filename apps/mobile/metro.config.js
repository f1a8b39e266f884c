const { getDefaultConfig } = require('expo/metro-config');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  transformer: {
    ...config.transformer,
    /** @type {NonNullable<typeof config.transformer>['getTransformOptions']} */
    getTransformOptions: async (_entries, { platform }) => ({
      // On the web a module runs when it is first used, so the first screen waits only for what it draws.
      transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
    }),
  },
};
