import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startHatstand } from '../../server/src/server.js';
import { readSettings, SETTINGS } from '../../server/src/settings.js';

test('with nothing set, the server is on loopback, trusts no proxy and takes no fee', () => {
  const { host, trustProxy, platformFeeFlat, clubStarters } = readSettings({ CLUB_STARTERS: ' ' });
  assert.deepEqual(
    [host, trustProxy, platformFeeFlat, clubStarters],
    ['127.0.0.1', 0, { any: 0 }, undefined],
  );
});

test('the fee is one amount, or an amount for each currency', () => {
  assert.deepEqual(readSettings({ PLATFORM_FEE_FLAT: '35' }).platformFeeFlat, { any: 35 });
  const { platformFeeFlat } = readSettings({ PLATFORM_FEE_FLAT: 'gbp=35, JPY=50' });
  assert.deepEqual(platformFeeFlat, { any: 0, GBP: 35, JPY: 50 });
});

test('addresses are read whatever their case, spaces or closing slash', () => {
  const settings = readSettings({
    CLUB_STARTERS: 'Ann@Example.org, bo@example.org',
    PUBLIC_URL: 'https://Clubs.example.org/',
  });
  assert.deepEqual(settings.clubStarters, ['ann@example.org', 'bo@example.org']);
  assert.equal(settings.publicUrl, 'https://clubs.example.org');
});

test('a bad setting is named in one line that does not repeat its value', () => {
  for (const [name, value] of [
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'hall.example.org'],
    ['PUBLIC_URL', 'https://example.org/hall'],
    ['DATABASE_URL', 'mysql://root:secret@localhost/clubs'],
    ['SMTP_URL', 'user:secret@localhost'],
    ['SMTP_URL', 'smtp://'],
    ['MAIL_FROM', 'Village Hall'],
    ['PLATFORM_FEE_FLAT', '0.35'],
    ['CLUB_STARTERS', 'nobody'],
    ['LOG_LEVEL', 'loud'],
  ]) {
    const isClear = ({ message }) =>
      new RegExp(`^${name} must .+$`).test(message) && !message.includes(value);
    assert.throws(() => readSettings({ [name]: value }), isClear);
  }
});

test('the server does not start without a mail server', async () => {
  await assert.rejects(startHatstand({ settings: readSettings({}) }), /SMTP_URL is not set/);
});

test("the operator's page has a row for every setting", () => {
  const page = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const listed = [...page.matchAll(/^\| `([A-Z_]+)` /gm)].map(([, name]) => name);
  assert.deepEqual(listed.sort(), Object.keys(SETTINGS).sort());
});
