import { MARKS } from '#rules/schemas/register.js';
import { markAll, readLines, sendMarks } from '../../test/support/registers.js';

export const after = ['bookings'];

const TAKEN = ['training', 'seniors', 'rehearsal', 'youthChoir'];

const minutesInto = ({ startsAt }, minutes) => new Date(Date.parse(startsAt) + minutes * 60_000);

/** Each coach takes their past registers. Today's training is left for Dan. */
export default async function addRegisters({ sessions, people, children }) {
  for (const { club, coachId, earlier } of TAKEN.map((key) => sessions[key])) {
    const coach = Object.values(people)
      .find(({ id }) => id === coachId)
      .in(club);
    for (const [week, session] of earlier.entries()) {
      // About one in nine is absent, and one in nine late.
      const markOf = (place) => MARKS[(place * 2 + week * 5) % 9] ?? 'present';
      const lines = await readLines(coach, session);
      const marks = lines.map((line, place) => [
        { id: line.personRef },
        markOf(place),
        minutesInto(session, 3),
      ]);
      await sendMarks(coach, session, marks);
    }
  }

  // Last week Finn walked in, and Sam saw Tobi arrive after Dan had marked him absent.
  const { club, earlier } = sessions.training;
  const mark = (taker, child, word, minutes) =>
    markAll(taker.in(club), earlier.at(-1), [child], word, minutesInto(earlier.at(-1), minutes));
  await mark(people.dan, children.finn, 'present', 4);
  await mark(people.dan, children.tobi, 'absent', 4);
  await mark(people.sam, children.tobi, 'late', 15);
}
