import { sql } from 'drizzle-orm';

export async function pingDatabase({ db }) {
  await db.execute(sql`select 1`);
}
