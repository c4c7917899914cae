import { book } from './bookings.js';
import { addDependant, addSession, createAccount, enrol, startClub } from './people.js';

/**
 * A parent with Ada in a swimming club and Ben in a drama group. Ada is booked on `lesson`, and
 * `rehearsal`, which starts half-way through it, is still open to Ben.
 */
export async function twoClubFamily(server) {
  const [parent, swimFounder, dramaFounder] = await Promise.all([1, 2, 3].map(() => createAccount(server)));
  const swim = await startClub(swimFounder, { name: 'Otters Swimming' });
  const drama = await startClub(dramaFounder, { name: 'Footlights Drama', kind: 'community' });
  const ada = await addDependant(parent, { name: 'Ada Taylor' });
  const ben = await addDependant(parent, { name: 'Ben Taylor' });
  await enrol(swim, 'member', { person: parent, dependantIds: [ada.id] });
  await enrol(drama, 'member', { person: parent, dependantIds: [ben.id] });

  const lesson = await addSession(swim, { title: 'Stage 4 lesson', venue: 'Town baths' });
  const startsAt = new Date(Date.parse(lesson.startsAt) + 30 * 60_000).toISOString();
  const rehearsal = await addSession(drama, { title: 'Panto rehearsal', venue: 'The Old Chapel', startsAt });
  await book(parent.in(swim), lesson, ada);
  return { parent, ada, ben, swim, drama, lesson, rehearsal };
}
