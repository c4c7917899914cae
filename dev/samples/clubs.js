import { enrol, startClub } from '../../test/support/people.js';

export const after = ['people'];

const CLUBS = {
  football: {
    details: { name: 'Riverside Juniors FC', kind: 'sport' },
    founder: 'sam',
    roles: {
      committee: 'helen',
      coach: 'dan leah',
      member: 'priya siobhan marcus yusuf rachel owen alexandra',
    },
    juniors: 'zara anaya niamh tobi lily emre noah bartholomew finn cian femi elif carys',
  },
  choir: {
    details: { name: 'Ashcombe Community Choir', kind: 'choir' },
    founder: 'margaret',
    roles: {
      committee: 'arthur',
      coach: 'sam zoe',
      member: 'tom priya joyce imran beatrice owen helen rachel',
    },
    juniors: 'rohan carys lily',
  },
  hall: {
    details: { name: 'Little Marden Village Hall', kind: 'hall' },
    founder: 'graham',
    roles: { committee: 'joyce', coach: 'dan beatrice', member: 'sam arthur imran zoe marcus leah' },
    juniors: 'zara tobi',
  },
};

/** Gives `clubs.football`, `clubs.choir` and `clubs.hall`. Each has its `founder`, calling it. */
export default async function addClubs({ people, children, ago }) {
  async function addClub({ details, founder, roles, juniors }) {
    let days = 90;
    const club = await ago({ days }, () => startClub(people[founder], details));
    const joining = juniors.split(' ').map((key) => children[key]);

    function join(person, role) {
      const dependantIds = joining.filter(({ guardian }) => guardian === person).map(({ id }) => id);
      days -= 4;
      return ago({ days }, () => enrol(club, role, { person, dependantIds }));
    }

    // For someone who is in already, joining only brings their children.
    await join(people[founder]);
    for (const [role, keys] of Object.entries(roles)) {
      for (const key of keys.split(' ')) await join(people[key], role);
    }
    return club;
  }

  const clubs = {};
  for (const [key, club] of Object.entries(CLUBS)) clubs[key] = await addClub(club);
  return { clubs };
}
