import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { z } from 'zod';
import { checkDeclarations, loadDeclarations } from '../../server/src/http/declarations.js';
import { answer } from '../../server/src/http/pipeline.js';
import { sessions } from '../../server/src/db/schema/sessions.js';
import { allContents } from '../support/catalogue.js';
import { clientFor } from '../support/client.js';
import { addSession, signUp, startClub } from '../support/people.js';
import { queriesOf } from '../support/queries.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);
const club = await startClub(await signUp(server));
const { founder } = club;

const whole = {
  route: 'GET /things',
  summary: 'List things',
  scope: 'club',
  action: 'club.view',
  reply: z.array(z.object({ title: z.string() })),
  handle: ({ db }) => db.select().from(sessions),
};

describe('declarations', () => {
  test('one without its scope, action or reply stops the server from starting', () => {
    assert.deepEqual(checkDeclarations([whole]), [whole]);
    for (const part of ['scope', 'action', 'reply']) {
      assert.throws(() => checkDeclarations([{ ...whole, [part]: undefined }]), /GET \/things is not fully/);
    }
  });

  test('an action with a condition needs a subject to judge it on', () => {
    assert.throws(() => checkDeclarations([{ ...whole, action: 'register.take' }]), /needs a subject/);
  });

  test("a handler with no club filter gives only the club's rows, and only the declared fields", async () => {
    const [first, second] = [await startClub(founder), await startClub(founder)];
    await addSession(first, { title: 'Sopranos' });
    await addSession(second, { title: 'Goalkeepers' });
    const ask = { token: founder.token, clubId: second.id };
    assert.deepEqual(await answer(server, whole, ask), [{ title: 'Goalkeepers' }]);
  });

  test('the OpenAPI description is valid and has every route', async () => {
    const description = await clientFor(server).get('/openapi.json');
    assert.deepEqual(await new Validator().validate(description), { valid: true });
    const routes = (await loadDeclarations()).filter(({ route }) => route);
    assert.equal(Object.values(description.paths).flatMap(Object.keys).length, routes.length);
    assert.match(description.paths['/sessions/{id}'].patch.description, /Coach: sessions they coach/);
  });
});

describe('refusals', () => {
  const asJson = { 'Content-Type': 'application/json' };
  const outcome = async (...request) => {
    const { status, body } = await founder.send(...request);
    return [status, body.error.code];
  };

  test('a missing or malformed club header is a 400, and an unknown club a 403', async () => {
    const { token } = founder;
    await assert.rejects(clientFor(server, { token }).get('/sessions'), { status: 400 });
    await assert.rejects(clientFor(server, { token, clubId: "1' or '1" }).get('/sessions'), { status: 400 });
    await assert.rejects(clientFor(server, { token, clubId: randomUUID() }).get('/sessions'), {
      status: 403,
    });
  });

  test('an unknown token is a 401, whatever else is wrong', async () => {
    await assert.rejects(clientFor(server, { token: 'guess' }).post('/sessions', {}), { status: 401 });
  });

  test('an id is read in either case', async () => {
    const { id } = await addSession(club);
    const shouting = founder.in({ id: club.id.toUpperCase() });
    assert.equal((await shouting.get(`/sessions/${id.toUpperCase()}`)).id, id);
  });

  test('what cannot be read gets a clear error, never a 500', async () => {
    assert.deepEqual(await outcome('POST', '/sessions', '{"title":', asJson), [400, 'malformed']);
    assert.deepEqual(await outcome('POST', '/sessions', 'null', asJson), [400, 'malformed']);
    assert.deepEqual(await outcome('POST', '/sessions', []), [400, 'invalid']);
    assert.deepEqual(await outcome('POST', '/sessions'), [400, 'invalid']);
    assert.deepEqual(await outcome('PATCH', '/club', { name: 'A\0B' }), [400, 'invalid']);
    assert.deepEqual(await outcome('GET', '/sessions/%E0%A4%A'), [400, 'malformed']);
    assert.deepEqual(await outcome('GET', '/sessions/seven'), [404, 'not_found']);
    assert.deepEqual(await outcome('GET', '/nowhere'), [404, 'not_found']);
    for (const query of [
      'limit=0',
      'limit=201',
      'limit=1&limit=2',
      'after=x',
      `after=${btoa('["a","b"]')}`,
    ]) {
      assert.deepEqual(await outcome('GET', `/sessions?${query}`), [400, 'invalid'], query);
    }
  });

  test('a body past the limit is refused, and the limit is named', async () => {
    const sending = founder.patch('/club', { name: 'x'.repeat(300_000) });
    await assert.rejects(sending, { status: 413, message: /256 KB/ });
  });

  test('no reply may be cached', async () => {
    const { headers } = await founder.send('GET', '/sessions');
    assert.deepEqual([headers.get('Cache-Control'), headers.get('ETag')], ['no-store', null]);
  });
});

describe('an Idempotency-Key', () => {
  const child = { name: 'Wilhelmina Quist', dateOfBirth: '2018-03-02' };
  const newKey = () => ({ 'Idempotency-Key': randomUUID() });

  test('makes one thing of five copies sent at once, and gives each the same reply', async () => {
    const [parent, key] = [await signUp(server), newKey()];
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => parent.post('/dependants', child, key)),
    );
    for (const reply of replies) assert.deepEqual(reply, replies[0]);
    assert.equal((await parent.list('/dependants')).length, 1);
  });

  test('is refused with another body, and means nothing to another person', async () => {
    const [parent, neighbour, key] = [await signUp(server), await signUp(server), newKey()];
    const first = await parent.post('/dependants', child, key);
    await assert.rejects(parent.post('/dependants', { ...child, name: 'Other' }, key), {
      code: 'key_reused',
    });
    assert.notEqual((await neighbour.post('/dependants', child, key)).id, first.id);
  });

  test('is not used up by a call that was refused', async () => {
    const key = newKey();
    await assert.rejects(founder.post('/dependants', { name: '' }, key), { status: 400 });
    assert.equal((await founder.post('/dependants', child, key)).name, child.name);
  });

  test('leaves no readable copy of the reply', async () => {
    await founder.post('/dependants', child, newKey());
    const kept = (await allContents(server)).filter((row) => row.startsWith('idempotency_keys'));
    assert.ok(kept.length > 0);
    assert.doesNotMatch(kept.join(), /Wilhelmina/);
  });
});

test("the trace level logs each of a call's queries, and none of their values", async () => {
  assert.equal(
    await queriesOf(server, 'GET /sessions', () => founder.get('/sessions?category=Madrigals')),
    2,
  );
  const lines = server.logs.filter(({ query }) => query);
  assert.doesNotMatch(JSON.stringify(lines), new RegExp(`Madrigals|${founder.id}|${club.id}`));
});
