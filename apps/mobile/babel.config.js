/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Jest has no import() of its own.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    // Metro's cache notices a change to this file, but none to these two: build with --clear after editing them.
    ...(api.caller((caller) => caller && 'platform' in caller && caller.platform === 'web')
      ? ['./scripts/babel-web-parts.js', './scripts/babel-valibot-parts.js']
      : []),
  ],
});
