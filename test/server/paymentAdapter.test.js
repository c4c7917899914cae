import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { startCardProvider } from '../../dev/cards/provider.js';
import openPayment from '../../server/src/adapters/payment.js';
import { readSettings } from '../../server/src/settings.js';
import { eventually } from '../support/eventually.js';
import { assertRefused, startHatstandProcess } from '../support/serverProcess.js';

const folder = mkdtempSync(join(tmpdir(), 'hatstand-adapters-'));
after(() => rmSync(folder, { recursive: true }));

const club = { id: randomUUID() };
const COMMAND = ['check-payments', club.id, 'GBP'];

function adapterWith(start) {
  const path = join(folder, `${randomUUID()}.mjs`);
  writeFileSync(
    path,
    `export const start = ${start}, check = async () => ({ status: 'paid' }), refund = async () => {};`,
  );
  return { PAYMENT_ADAPTER: path };
}

test('the stand-in keeps the contract, paid for on its own page', async (t) => {
  const cards = await startCardProvider();
  t.after(cards.stop);
  const check = startHatstandProcess(COMMAND, cards.env);
  const page = await eventually(() => check.output.stdout.match(/pay £5\.00 at (\S+)\n/)[1]);
  await fetch(page, { method: 'POST', body: new URLSearchParams({ status: 'paid' }), redirect: 'manual' });

  const { code, stdout } = await check.ended;
  assert.deepEqual([code, stdout.match(/^Passed/gm).length], [0, 5]);
  assert.deepEqual(
    cards.chargesOf(club).map(({ refunded }) => refunded),
    [true],
  );
});

test('an adapter that charges again for the same id fails the contract', () =>
  assertRefused(
    COMMAND,
    adapterWith("async () => ({ status: 'paid', providerRef: `${Math.random()}` })"),
    /^Failed: start, called twice/,
  ));

test('an adapter that is missing, or lacks a function, is refused in one line', async () => {
  await assert.rejects(
    openPayment(readSettings({ PAYMENT_ADAPTER: join(folder, 'none.js') })),
    /cannot be loaded: .*$/,
  );
  await assert.rejects(openPayment(readSettings(adapterWith('5'))), /must export a function named start\.$/);
});

test("an answer outside the contract counts as the adapter's failure, so no script becomes a checkout page", async () => {
  const { start } = await openPayment(readSettings(adapterWith('async (answer) => answer')));
  for (const answer of [
    { status: 'succeeded', providerRef: 'a' },
    { status: 'paid' },
    { status: 'pending', providerRef: 'a', checkoutUrl: 'javascript:alert(1)' },
  ]) {
    await assert.rejects(start(answer), { name: 'ZodError' });
  }
});
