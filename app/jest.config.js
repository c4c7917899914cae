const path = require('node:path');
const { makeIconFont } = require('./iconFont');

const ROOT = path.dirname(__dirname);
const support = (file) => path.join(ROOT, 'test', 'phone', 'support', file);
const SCRIPTS = '\\.[jt]sx?$';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    id: `hatstand-${platform}`,
    displayName: platform,
    rootDir: ROOT,
    roots: ['<rootDir>/test/phone'],
    modulePaths: [path.join(__dirname, 'node_modules')],
    resolver: support('resolver.cjs'),
    transform: { ...preset.transform, [SCRIPTS]: [support('transformer.cjs'), babelOptions] },
    // react-native-paper publishes CommonJS, so it needs no Babel transform.
    transformIgnorePatterns: [...preset.transformIgnorePatterns, '/react-native-paper/lib/commonjs/.*\\.js$'],
    clearMocks: true,
    testEnvironment: support('environment.mjs'),
    setupFilesAfterEnv: [support('nativeModules.js'), support('eachTest.js')],
  };
}

makeIconFont();

module.exports = { projects: ['ios', 'android'].map(projectFor), maxWorkers: 2, testTimeout: 120_000 };
