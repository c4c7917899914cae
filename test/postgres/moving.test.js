import { test } from 'node:test';
import { assertSameAnswersAlong } from '../support/backups.js';
import { emptyFolder, freshEmbedded, newPostgres } from '../support/database.js';

test('a backup moves from the embedded database to PostgreSQL and back, with the same answers', async (t) => {
  // Its lower() leaves Cyrillic alone, so it generates other sort keys than the embedded database.
  const postgres = await newPostgres("template template0 locale 'C'");
  await assertSameAnswersAlong(t, [await freshEmbedded(), postgres, await emptyFolder()]);
});
