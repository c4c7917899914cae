import { addDays, localDay, toInstant } from '#rules/dates.js';

export const after = ['clubs'];

const WEEKS_PAST = 3;
const WEEKS_AHEAD = 7;

// `on` is the days from today, the start and the end. A weekly one also has weeks before and after that.
const PROGRAMMES = {
  football: {
    training: {
      title: 'Under-10s training',
      category: 'Training',
      venue: 'Top pitch',
      on: [0, '17:30', '18:30'],
      weekly: true,
      capacity: 14,
      coach: 'dan',
      description: 'Ball skills, then small-sided games. Bring shin pads, a drink and a warm top.',
    },
    seniors: {
      title: 'Under-12s training',
      category: 'Training',
      venue: 'Riverside 3G',
      on: [1, '18:00', '19:15'],
      weekly: true,
      capacity: 16,
      coach: 'leah',
    },
    match: {
      title: 'Under-10s v Oakfield Rovers',
      category: 'Matches',
      venue: 'Oakfield Recreation Ground',
      on: [2, '10:00', '11:30'],
      capacity: 9,
      coach: 'dan',
      description: 'Meet at the pavilion half an hour before kick-off. We play in the away kit.',
    },
    clinic: {
      title: 'Goalkeeping clinic',
      category: 'Training',
      venue: 'Sports hall',
      on: [4, '17:00', '18:00'],
      capacity: 4,
      coach: 'leah',
    },
    camp: {
      title: 'Holiday skills camp',
      category: 'Camps',
      venue: 'Riverside 3G',
      on: [9, '09:30', '15:00'],
      capacity: 24,
      price: 1800,
      coach: 'dan',
      description: 'A full day of coaching and games for ages 7 to 12. Bring a packed lunch.',
    },
    awards: {
      kind: 'event',
      title: 'Awards evening',
      category: 'Social',
      venue: 'Clubhouse',
      on: [16, '18:30', '20:30'],
      capacity: 80,
    },
  },
  choir: {
    rehearsal: {
      title: 'Full rehearsal',
      category: 'Rehearsals',
      venue: "St Mary's church hall",
      on: [1, '19:30', '21:15'],
      weekly: true,
      capacity: 60,
      coach: 'sam',
      description: "We are working on Fauré's Requiem. Bring a pencil. There is tea at half time.",
    },
    youthChoir: {
      title: 'Youth choir',
      category: 'Rehearsals',
      venue: 'Ashcombe School music room',
      on: [2, '10:30', '11:30'],
      weekly: true,
      capacity: 20,
      coach: 'zoe',
    },
    workshop: {
      title: 'Sight-singing workshop',
      category: 'Workshops',
      venue: 'The Old Library',
      on: [5, '14:00', '16:30'],
      capacity: 12,
      price: 750,
      coach: 'zoe',
      description: 'For anyone who learns by ear and would like to follow the dots.',
    },
    concert: {
      kind: 'event',
      title: 'Candlelit concert',
      category: 'Concerts',
      venue: "St Mary's church",
      on: [23, '19:00', '21:00'],
      capacity: 60,
      coach: 'sam',
    },
  },
  hall: {
    coffee: {
      title: 'Coffee morning',
      category: 'Community',
      venue: 'Committee room',
      on: [1, '10:00', '12:00'],
      weekly: true,
      capacity: 30,
    },
    yoga: {
      title: 'Gentle yoga',
      category: 'Fitness',
      venue: 'Main hall',
      on: [3, '09:30', '10:30'],
      weekly: true,
      capacity: 12,
      price: 600,
      coach: 'beatrice',
      description: 'Suits all ages. We have mats to lend.',
    },
    badminton: {
      title: 'Badminton club night',
      category: 'Fitness',
      venue: 'Main hall',
      on: [5, '19:00', '21:00'],
      weekly: true,
      capacity: 8,
      coach: 'dan',
    },
    repairCafe: {
      kind: 'event',
      title: 'Repair café',
      category: 'Community',
      venue: 'Main hall',
      on: [6, '13:00', '16:00'],
      capacity: 40,
    },
    quiz: {
      kind: 'event',
      title: 'Quiz night',
      category: 'Community',
      venue: 'Main hall',
      on: [12, '19:30', '22:00'],
      capacity: 60,
      price: 500,
      description:
        'Teams of up to six. The price includes a ploughman’s supper, and the rest goes to the roof fund.',
    },
  },
};

/** Gives `sessions`, by the names above, each with its `club` and the `earlier` weeks of its repeat. */
export default async function addSessions({ clubs, people, ago }) {
  async function addSession(club, { on: [days, start, end], weekly, coach, ...details }) {
    const day = addDays(localDay(new Date(), club.timeZone), days);
    const firstDay = weekly ? addDays(day, -7 * WEEKS_PAST) : day;
    await club.founder.post('/sessions', {
      price: 0,
      ...details,
      startsAt: toInstant(firstDay, start, club.timeZone),
      endsAt: toInstant(firstDay, end, club.timeZone),
      coachId: people[coach]?.id,
      repeatUntil: weekly && addDays(day, 7 * WEEKS_AHEAD),
    });
    const weeks = (await club.founder.list('/sessions')).filter(({ title }) => title === details.title);
    const earlier = weekly ? weeks.slice(0, WEEKS_PAST) : [];
    return { ...weeks[earlier.length], club, earlier };
  }

  const sessions = {};
  for (const [clubKey, programme] of Object.entries(PROGRAMMES)) {
    for (const [key, session] of Object.entries(programme)) {
      sessions[key] = await ago({ days: 30 }, () => addSession(clubs[clubKey], session));
    }
  }
  return { sessions };
}
