import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { z } from 'zod';
import { loadDeclarations, nameOf } from '../../server/src/http/declarations.js';
import { clubContents } from '../support/catalogue.js';
import { ANYONE, askOf, attempt, IN_CLUB, loadRows, makeWorld } from '../support/matrix.js';
import { enrol } from '../support/people.js';
import { startServer } from '../support/server.js';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = await startServer();
after(server.stop);
const declarations = new Map((await loadDeclarations()).map((each) => [nameOf(each), each]));
const rows = await loadRows();
const shared = await makeWorld(server);

test('every route and socket event has a row of expected answers', () => {
  const missing = [...declarations.keys()].filter((name) => !rows.map(nameOf).includes(name));
  assert.deepEqual(missing, []);
});

describe('each kind of caller gets the expected answer', () => {
  for (const row of rows) {
    test(`${nameOf(row)} is for ${row.allowed.join(', ')}`, async () => {
      const world = row.alone ? await makeWorld(server) : shared;
      const isClubRoute = declarations.get(nameOf(row)).scope === 'club';
      assert.equal(Boolean(row.can), isClubRoute, "a club route's row names the action in `can`");

      // A rejected request mutates no fixture, so all rejected non-members reuse one request.
      let nonMemberRequest;
      async function getNonMemberRequest() {
        nonMemberRequest ??= await askOf(row, world, world.callers.member);
        return nonMemberRequest;
      }

      for (const kind of ANYONE) {
        const caller = world.callers[kind];
        const isAllowed = row.allowed.includes(kind);
        const isInClub = IN_CLUB.includes(kind);
        const fixtureOwner = caller.id ? caller : world.callers.member;
        const request =
          isAllowed || isInClub ? await askOf(row, world, fixtureOwner) : await getNonMemberRequest();

        if (row.can && isInClub) {
          const { can } = await caller.get(request.about ?? '/club');
          assert.equal(can.includes(row.can), isAllowed, `${kind}: can is ${can}`);
        }
        const { status, body } = await attempt(caller, row, request);
        const refusal = kind === 'signedOut' ? 401 : 403;
        const outcome = status < 300 ? 'allowed' : status;
        assert.equal(outcome, isAllowed ? 'allowed' : refusal, `${kind}: ${status} ${JSON.stringify(body)}`);
      }
    });
  }
});

/** The names of the fields, at any depth, that a JSON schema says hold ids. */
function idFields(schema, name) {
  if (schema.format === 'uuid') return [name];
  return [
    ...Object.entries(schema.properties ?? {}).flatMap(([key, part]) => idFields(part, key)),
    ...[schema.items, schema.anyOf, schema.oneOf, schema.allOf]
      .flat()
      .flatMap((part) => (part ? idFields(part, name) : [])),
  ];
}

describe("R2: another club's id is refused in every path, query and body field", async () => {
  const other = await makeWorld(server);
  const caller = shared.callers.committee;
  // The hardest case: the caller may do all of this in the other club, but has named this one.
  await enrol(other.club, 'committee', { person: caller });

  const textOf = async (row, world) => {
    const { path, body, frame } = await askOf(row, world, world.callers.committee);
    return JSON.stringify({ path, body, frame: frame && { ...frame, clientId: `${Math.random()}` } });
  };

  async function tryEachForeignId(row) {
    const foreignIds = (await textOf(row, other)).match(UUID) ?? [];
    await server.sweep();
    const before = await clubContents(server, other.club);

    for (const [position, foreignId] of foreignIds.entries()) {
      let seen = 0;
      const mixed = (await textOf(row, shared)).replace(UUID, (id) => (seen++ === position ? foreignId : id));
      const reply = await attempt(caller, row, JSON.parse(mixed));
      const isRefused = [400, 403, 404].includes(reply.status) || row.refuses?.(reply.body);
      assert.ok(
        isRefused,
        `id ${position + 1} of ${mixed} gave ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    assert.deepEqual(await clubContents(server, other.club), before);
  }

  for (const [name, { scope, route, query, body }] of declarations) {
    const schemas = [query, body].filter(Boolean);
    const fields = schemas.flatMap((schema) => idFields(z.toJSONSchema(schema, { io: 'input' })));
    if (scope !== 'club' || (fields.length === 0 && !route?.includes(':'))) continue;

    test(name, async () => {
      let asked = '';
      for (const row of rows.filter((each) => nameOf(each) === name)) {
        asked += await textOf(row, shared);
        await tryEachForeignId(row);
      }
      const untried = fields.filter((field) => !new RegExp(`\\b${field}\\b`).test(asked));
      assert.deepEqual(untried, [], 'no row fills in these ids');
    });
  }
});
