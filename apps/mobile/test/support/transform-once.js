// Jest keeps a cache for each platform, though Babel's output differs only where it fills in EXPO_OS.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { createTransformer } = require('babel-jest');

const babelFor = (platform) => createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

exports.createTransformer = ({ platform }) => {
  const [own, common] = [babelFor(platform), babelFor('ios')];
  return {
    getCacheKey: own.getCacheKey,
    process(source, path, options) {
      if (source.includes('EXPO_OS')) return own.process(source, path, options);
      const folder = join(options.config.cacheDirectory, 'both-platforms');
      const file = join(folder, common.getCacheKey(source, path, { ...options, configString: '' }));
      if (!existsSync(file)) {
        const draft = `${file}.${process.pid}`;
        mkdirSync(folder, { recursive: true });
        writeFileSync(draft, JSON.stringify(common.process(source, path, options)));
        renameSync(draft, file);
      }
      return JSON.parse(readFileSync(file, 'utf8'));
    },
  };
};
