import { test } from 'node:test';
import { assertKillsLoseNothing } from '../support/crashes.js';
import { freshPostgres } from '../support/database.js';

test('twenty kill -9s under writes lose no acknowledged write on PostgreSQL', async (t) => {
  await assertKillsLoseNothing(t, await freshPostgres());
});
