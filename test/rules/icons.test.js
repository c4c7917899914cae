import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { isIcon, sourceFiles } from '../../app/iconFont.js';

// Where the source names an icon: an `icon` prop, field or default, an Icon's name, or a table of ICONS.
const PLACES = [
  'JSXAttribute[name.name="icon"]',
  'JSXOpeningElement[name.name="Icon"] > JSXAttribute[name.name="name"]',
  'Property[key.name="icon"]',
  'VariableDeclarator[id.name=/ICONS$/] > ObjectExpression > Property',
];

/** The strings that an expression can come to. */
function stringsOf(node) {
  if (!node) return [];
  if (node.type === 'Literal') return typeof node.value === 'string' ? [node.value] : [];
  return [node.expression, node.consequent, node.alternate, node.right].flatMap(stringsOf);
}

function wrongNamesIn(source) {
  const names = [];
  const collect = { create: () => ({ [PLACES.join()]: (node) => names.push(...stringsOf(node.value)) }) };
  const problems = new Linter().verify(source, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { icons: { rules: { collect } } },
    rules: { 'icons/collect': 'error' },
  });
  assert.equal(
    problems.find(({ fatal }) => fatal),
    undefined,
  );
  return names.filter((name) => !isIcon(name));
}

test('a name that is not an icon is found, however it is written', () => {
  const source = `
    const ICONS = { good: 'check', bad: 'nope-1' };
    const Part = ({ icon = 'nope-2' }) => <Row icon="nope-3" left={<Icon name={a === 'b' ? 'close' : 'nope-4'} />} />;`;
  assert.deepEqual(wrongNamesIn(source), ['nope-1', 'nope-2', 'nope-3', 'nope-4']);
});

test('every icon that the app names is in MaterialCommunityIcons', () => {
  const wrong = sourceFiles().flatMap((file) =>
    wrongNamesIn(readFileSync(file, 'utf8')).map((name) => `${name} in ${file}`),
  );
  assert.deepEqual(wrong, []);
});
