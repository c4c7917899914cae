// Download my data. A test fails while a table that names a person is in neither SECTIONS nor LEFT_OUT.
import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { signIns } from '../../db/schema/accounts.js';
import { attendanceRecords } from '../../db/schema/attendance.js';
import { bookings } from '../../db/schema/bookings.js';
import { blocks, messages, readers, reports } from '../../db/schema/chat.js';
import { logEntries } from '../../db/schema/clubLog.js';
import { clubs } from '../../db/schema/clubs.js';
import { devicePreferences, mailSubscriptions } from '../../db/schema/devices.js';
import { invitations } from '../../db/schema/invitations.js';
import { clubMembers } from '../../db/schema/members.js';
import { memberships, passes, payments } from '../../db/schema/money.js';
import { people, users } from '../../db/schema/people.js';
import { sessions } from '../../db/schema/sessions.js';
import { inFamily } from '../family.js';

/**
 * Each section holds the named `fields` of the rows that are `about` one of the family, or that were sent
 * to the user's `address`. A row also gets its person's and its club's name, and the title of its `session`.
 */
export const SECTIONS = {
  account: { about: users.id, fields: ['id', 'email', 'createdAt'] },
  family: { about: people.id, fields: ['id', 'dateOfBirth'] },
  clubs: { about: clubMembers.personRef, fields: ['role', 'status', 'joinedAt'] },
  invitations: { address: invitations.email, fields: ['role', 'status', 'name', 'children', 'sentAt'] },
  bookings: {
    about: bookings.personRef,
    session: bookings.sessionId,
    fields: ['startsAt', 'status', 'paidWith', 'price', 'createdAt'],
  },
  attendance: {
    about: attendanceRecords.personRef,
    session: attendanceRecords.sessionId,
    fields: ['mark', 'takenAt'],
  },
  marksTakenByMe: {
    about: attendanceRecords.takenBy,
    session: attendanceRecords.sessionId,
    fields: ['takenAt'],
  },
  memberships: { about: memberships.personRef, fields: ['status', 'startsOn', 'endsOn'] },
  passes: { about: passes.personRef, fields: ['uses', 'usesLeft', 'expiresOn', 'cancelled'] },
  payments: {
    about: payments.userId,
    fields: ['payerName', 'itemType', 'itemName', 'amount', 'method', 'status', 'reference', 'datedAt'],
  },
  coaching: { about: sessions.coachId, fields: ['title', 'startsAt', 'endsAt', 'venue', 'status'] },
  messages: { about: messages.authorId, session: messages.threadId, fields: ['body', 'sentAt', 'deletedAt'] },
  threads: { about: readers.userId, session: readers.threadId, fields: ['hasPosted', 'muted'] },
  reportsMade: { about: reports.reporterId, fields: ['reason', 'createdAt'] },
  blocks: { about: blocks.userId, fields: ['blockedId', 'createdAt'] },
  doneByMe: { about: logEntries.actorId, fields: ['kind', 'at'] },
  doneAboutUs: { about: logEntries.personRef, fields: ['kind', 'at', 'details'] },
  signedInDevices: { about: signIns.userId, fields: ['deviceName', 'createdAt', 'lastUsedAt'] },
  notificationSettings: {
    about: devicePreferences.userId,
    fields: ['platform', 'reminders', 'chat', 'announcements', 'changes', 'leadHours', 'allOff', 'seenAt'],
  },
  mailSettings: { about: mailSubscriptions.userId, fields: ['subscribed'] },
};

export const LEFT_OUT = {
  credentials: 'A secret',
  codes: 'A secret',
  access_tokens: 'A secret',
  calendar_feeds: 'A secret',
  idempotency_keys: 'Sealed copies of replies, kept for a day',
  outbox: 'Notices on their way to the person',
  reminders: 'Marks that stop a reminder from being sent twice',
};

const person = alias(people, 'person');

function readSection({ db, user }, { about, address, session, fields }) {
  const { table } = about ?? address;
  const columns = getTableColumns(table);
  const query = db
    .select({
      ...(about && { person: person.name }),
      ...(columns.clubId && { club: clubs.name }),
      ...(session && { session: sessions.title }),
      ...Object.fromEntries(fields.map((field) => [field, columns[field]])),
    })
    .from(table)
    .$dynamic();
  if (about) query.innerJoin(person, eq(person.id, about));
  if (columns.clubId) query.innerJoin(clubs, eq(clubs.id, columns.clubId));
  if (session) query.leftJoin(sessions, eq(sessions.id, session));
  return query.where(about ? inFamily(about, user.id) : eq(address, user.email));
}

export async function readPersonalData(call) {
  const data = {};
  for (const [name, section] of Object.entries(SECTIONS)) data[name] = await readSection(call, section);
  return data;
}
