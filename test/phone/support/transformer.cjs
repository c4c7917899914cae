const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const configFile = require.resolve('../../../app/babel.config.js');
const fromApp = createRequire(configFile);

/**
 * Babel with the app's settings, for files on both sides of app/. Its cache key holds no absolute path,
 * so a second checkout does not compile React Native again.
 */
exports.createTransformer = (options) => {
  const babel = fromApp('babel-jest').createTransformer({ ...options, configFile, babelrc: false });
  const { version } = fromApp('babel-preset-expo/package.json');
  const settings = JSON.stringify([options, version, readFileSync(configFile, 'utf8')]);
  return {
    process: babel.process,
    canInstrument: true,
    getCacheKey: (source, file, { config, instrument }) =>
      createHash('sha1')
        .update([settings, instrument, path.relative(config.rootDir, file), source].join('\0'))
        .digest('hex'),
  };
};
