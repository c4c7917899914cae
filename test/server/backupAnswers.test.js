import { test } from 'node:test';
import { assertSameAnswersAlong } from '../support/backups.js';
import { freshDatabase } from '../support/database.js';

test('a backup made while the server runs gives the same answers once restored', async (t) => {
  await assertSameAnswersAlong(t, [await freshDatabase(), await freshDatabase()]);
});
