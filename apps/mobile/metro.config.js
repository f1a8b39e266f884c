const { getDefaultConfig } = require('expo/metro-config');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);

const WEB_REPLACEMENTS = new Map([
  ['../createLucideIcon.mjs', 'ui/web-icon.tsx'],
  ['@babel/runtime/helpers/objectSpread2', 'device/web-spread.ts'],
]);

module.exports = {
  ...config,
  resolver: {
    ...config.resolver,
    /** @type {NonNullable<typeof config.resolver>['resolveRequest']} */
    resolveRequest: (context, name, platform) => {
      const own = platform === 'web' && WEB_REPLACEMENTS.get(name);
      return own
        ? { type: 'sourceFile', filePath: `${__dirname}/src/${own}` }
        : context.resolveRequest(context, name, platform);
    },
  },
  transformer: {
    ...config.transformer,
    /** @type {NonNullable<typeof config.transformer>['getTransformOptions']} */
    getTransformOptions: async (_entries, { platform }) => ({
      // On the web a module runs when it is first used, so the first screen waits only for what it draws.
      transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
    }),
  },
};
