import { threads } from '../db/schema/chat.js';

export async function addAnnouncementsThread({ db, clubId }) {
  await db.insert(threads).values({ id: clubId, clubId, kind: 'announcements' });
}

export async function addSessionThreads({ db, clubId }, newSessions) {
  await db.insert(threads).values(newSessions.map(({ id, kind }) => ({ id, clubId, kind, subjectId: id })));
}
