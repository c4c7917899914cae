const path = require('node:path');
const resolveForReactNative = require('../../../app/node_modules/@react-native/jest-preset/jest/resolver');

const ROOT = path.resolve(__dirname, '../../..');

// As in Metro, the app shares the root package's zod. The one in app/node_modules belongs to Expo's tools.
module.exports = (name, options) =>
  resolveForReactNative(name, /^(#rules|zod)(\/|$)/.test(name) ? { ...options, basedir: ROOT } : options);
