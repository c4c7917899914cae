import { createRequire } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const appPackage = createRequire(import.meta.url)('./app/package.json');

const APP_CODE = ['app/**', 'dev/standins/**', 'test/phone/**'];
const REACT_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => /^react/.test(name));

const under = (root, folders) => folders.map((folder) => `${root}/${folder}`);
const server = (...folders) => under('server/src', folders);
const app = (...folders) => under('app/src', folders);

/** Imports point one way. Each row is the code on the left and what it may not import. */
const FORBIDDEN_IMPORTS = [
  [
    ['app/src', 'app/App.js', 'app/index.js', 'server', 'rules'],
    ['dev', 'test', 'bench', 'scripts'],
  ],
  [['scripts'], ['dev', 'test', 'bench']],
  [['rules'], ['app', 'server']],
  [['server'], ['app']],
  [['app/src'], ['server']],
  [server('db'), server('repositories', 'services', 'controllers', 'http', 'realtime', 'jobs')],
  [server('repositories'), server('services', 'controllers', 'http', 'realtime', 'jobs')],
  [server('services'), server('controllers', 'http')],
  [app('utils'), app('services', 'context', 'navigation', 'components', 'screens')],
  [app('services'), app('navigation', 'components', 'screens')],
  [app('components', 'context'), app('screens')],
];

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', 'app/android', 'app/ios', 'data', '.tmp']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { react: { version: appPackage.dependencies.react }, 'import/ignore': ['node_modules'] },
    rules: {
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, args: 'none' }],
      'prefer-const': 'error',
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: FORBIDDEN_IMPORTS.map(([target, from]) => ({ target, from })),
        },
      ],
    },
  },
  { ignores: ['app/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  // Outside the app there is no React, and a function called `use…` is not a hook. Playwright's fixtures are given one.
  {
    ignores: APP_CODE,
    rules: {
      ...Object.fromEntries(REACT_RULES.map((name) => [name, 'off'])),
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['server/src/**'],
    ignores: server('db/**', 'repositories/**'),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['drizzle-orm'], message: 'Only repositories write queries.' }] },
      ],
    },
  },
  {
    files: ['app/**', 'rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Metro would bundle all of it. Import 'date-fns/addDays' and so on." },
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Use components/Icon.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on the web. Use useConfirm.',
        },
      ],
    },
  },
  // Code that passes in a browser and in Jest but throws on iOS and Android.
  {
    files: ['app/src/**', 'rules/**', 'dev/standins/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'sessionStorage', 'navigator', 'BroadcastChannel'].map(
          (name) => ({
            name,
            message: `React Native lacks the browser's ${name} API. Use it in a .web.js module.`,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=Text] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/^(Template)?Literal$/])',
          message: 'React Native throws on a text node, including whitespace, outside <Text>.',
        },
        {
          selector:
            'MemberExpression:matches([property.name=/^(toSorted|groupBy|fromAsync|withResolvers)$/], [object.name=Intl][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/])',
          message: 'Hermes does not implement this API on every platform.',
        },
      ],
    },
  },
  // Metro and Jest find these modules by their own settings, and fail when one is missing.
  { files: APP_CODE, rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]', '/generated/'] }] } },
  { files: APP_CODE, languageOptions: { globals: { ErrorUtils: 'readonly' } } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
]);
