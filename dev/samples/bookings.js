export const after = ['sessions'];

/** Who has booked every week of a repeat, from its first. */
const REGULARS = {
  training: 'zara anaya niamh tobi lily emre noah bartholomew',
  seniors: 'finn cian femi elif carys',
  rehearsal: 'margaret arthur tom joyce imran beatrice owen helen rachel',
  youthChoir: 'rohan carys lily',
};

/** Who has booked just this one. The clinic has four places, so two wait. */
const ONE_OFFS = {
  match: 'zara anaya niamh tobi emre noah bartholomew',
  clinic: 'finn tobi elif noah zara cian',
  awards: 'helen lily marcus tobi femi',
  concert: 'margaret arthur tom joyce imran',
  coffee: 'joyce arthur graham',
  badminton: 'sam imran zoe marcus leah',
  repairCafe: 'arthur imran',
};

/** Books the free sessions, then moves the match and cancels the repair café. */
export default async function addBookings({ sessions, people, children, ago }) {
  async function book({ id }, club, keys, restOfRepeat) {
    for (const person of keys.split(' ').map((key) => people[key] ?? children[key])) {
      const adult = (person.guardian ?? person).in(club);
      await adult.post(`/sessions/${id}/group-bookings`, { personRefs: [person.id], restOfRepeat });
    }
  }
  const edit = ({ id, club, updatedAt }, changes) =>
    club.founder.patch(`/sessions/${id}`, { updatedAt, ...changes });

  for (const [key, keys] of Object.entries(REGULARS)) {
    await ago({ days: 28 }, () => book(sessions[key].earlier[0], sessions[key].club, keys, true));
  }
  for (const [key, keys] of Object.entries(ONE_OFFS)) {
    await ago({ days: 3 }, () => book(sessions[key], sessions[key].club, keys));
  }
  Object.assign(sessions.match, await edit(sessions.match, { venue: 'Oakfield School playing field' }));
  Object.assign(sessions.repairCafe, await edit(sessions.repairCafe, { status: 'cancelled' }));
}
