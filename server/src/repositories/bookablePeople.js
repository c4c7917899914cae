import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { clubMembers } from '../db/schema/members.js';
import { people } from '../db/schema/people.js';
import { headOfFamily, inFamily } from './family.js';

const selectActive = (db, condition) =>
  db
    .select({
      personRef: people.id,
      name: people.name,
      role: clubMembers.role,
      guardianOnly: clubMembers.guardianOnly,
      userId: headOfFamily,
    })
    .from(clubMembers)
    .innerJoin(people, eq(people.id, clubMembers.personRef))
    .where(
      and(
        condition,
        eq(clubMembers.clubId, sql.placeholder('clubId')),
        sql`${clubMembers.status} = 'active'`,
      ),
    );

const held = prepared('hold_active_people', (db) =>
  selectActive(db, sql`${clubMembers.personRef} = any(${sql.placeholder('personRefs')}::uuid[])`).for(
    'share',
    {
      of: clubMembers,
    },
  ),
);

/** Those of these people who are in the club. None of them can leave it until this transaction ends. */
export const holdActivePeople = ({ db, clubId }, personRefs) => held(db, { clubId, personRefs });

const family = prepared('family_in_club', (db) =>
  selectActive(db, inFamily(clubMembers.personRef, sql.placeholder('userId'))).orderBy(
    sql`${people.guardianId} nulls first`,
    people.dateOfBirth,
    people.name,
  ),
);

/** The caller, and then their dependants in the club, eldest first. */
export const familyInClub = ({ db, clubId, user }) => family(db, { clubId, userId: user.id });
