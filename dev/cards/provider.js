// A card provider that takes no money. Like a real one, it lives outside the server and has its own page.
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { checkoutPage } from './checkoutPage.js';

/** The server loads an adapter by its path alone, so each provider writes one that knows its address. */
function writeAdapter(folder, url) {
  const path = join(folder, 'adapter.mjs');
  const source = [
    `import { adapterFor } from ${JSON.stringify(new URL('adapter.js', import.meta.url))};`,
    `export const { start, check, refund } = adapterFor(${JSON.stringify(url)});`,
  ];
  writeFileSync(path, source.join('\n'));
  return path;
}

/**
 * Give `env` to a server. A payment is pending until someone chooses on its page, or calls `settle`.
 * `behave(club, how)` changes that for one club: paid and failed answer at once, down refuses every call,
 * and silent takes the money or makes the refund but never answers.
 * With `keptIn`, a file, its charges outlive a restart.
 */
export async function startCardProvider({ keptIn } = {}) {
  const charges = new Map(keptIn && existsSync(keptIn) ? JSON.parse(readFileSync(keptIn)) : []);
  const keep = () => keptIn && writeFileSync(keptIn, JSON.stringify([...charges]));
  // Their pages were on another port.
  for (const charge of charges.values()) settle(charge, 'failed');
  const behaviours = new Map();
  const app = express().use(express.json(), express.urlencoded());
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const folder = mkdtempSync(join(tmpdir(), 'hatstand-cards-'));

  function settle({ id }, status) {
    const charge = charges.get(id);
    if (charge.status === 'pending') charge.status = status;
    keep();
  }

  function answer(response, { clubId }, work) {
    const how = behaviours.get(clubId) ?? 'pending';
    if (how === 'down') return response.sendStatus(503);
    const reply = work(how === 'silent' ? 'paid' : how);
    keep();
    if (how !== 'silent') response.json(reply);
  }

  app.param('id', (request, response, next, id) => {
    request.charge = charges.get(id);
    return request.charge ? next() : response.sendStatus(404);
  });
  app.post('/charges', ({ body }, response) =>
    answer(response, body, (status) => {
      const checkoutUrl = `${url}/checkout/${body.id}`;
      if (!charges.has(body.id)) charges.set(body.id, { ...body, status, checkoutUrl, refunded: false });
      return charges.get(body.id);
    }),
  );
  app.get('/charges/:id', ({ charge }, response) => answer(response, charge, () => charge));
  app.post('/charges/:id/refund', ({ charge }, response) => {
    if (charge.status !== 'paid') return response.sendStatus(409);
    answer(response, charge, () => Object.assign(charge, { refunded: true }));
  });
  app.get('/checkout/:id', ({ charge }, response) => response.send(checkoutPage(charge)));
  app.post('/checkout/:id', ({ charge, body }, response) => {
    settle(charge, body.status);
    response.redirect(303, charge.returnUrl);
  });

  return {
    env: { PAYMENT_ADAPTER: writeAdapter(folder, url) },
    settle,
    behave: (club, how) => behaviours.set(club.id, how),
    chargesOf: (club) => [...charges.values()].filter(({ clubId }) => clubId === club.id),
    stop() {
      rmSync(folder, { recursive: true });
      listener.close().closeAllConnections();
      return once(listener, 'close');
    },
  };
}
