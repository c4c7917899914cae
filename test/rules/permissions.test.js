import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PERMISSIONS, ROLE_NAMES, ROLES } from '#rules/permissions.js';

const lineOf = (...cells) => `| ${cells.join(' | ')} |`;

test('the table in docs/permissions.md is the one that the server enforces', () => {
  const page = readFileSync(new URL('../../docs/permissions.md', import.meta.url), 'utf8');
  assert.deepEqual(page.match(/^\| .*\|/gm), [
    lineOf('What', ...ROLES.map((role) => ROLE_NAMES[role]), 'Action'),
    ...Object.entries(PERMISSIONS).map(([action, permission]) =>
      lineOf(permission.says, ...ROLES.map((role) => permission[role]?.words ?? 'No'), `\`${action}\``),
    ),
  ]);
});
