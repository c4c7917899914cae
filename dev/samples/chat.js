import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { addDays, localDay, toInstant } from '#rules/dates.js';
import { say, unsay } from '../../test/support/chat.js';

export const after = ['bookings'];

// Under a club's name are its announcements. A line is days ago, the time, who sent it, and its text.
const THREADS = {
  football: [
    [9, '18:12', 'helen', 'The new away kit has arrived. Collect yours from the clubhouse after training.'],
    [
      3,
      '20:05',
      'sam',
      'We need two more helpers for the awards evening: one on the door, one on the raffle. Tell Helen or me if you can.',
    ],
    [
      1,
      '12:40',
      'helen',
      'The council is resurfacing our car park next week.\n\nPlease park on Mill Lane and walk the children down. Do not block the farm gate.',
    ],
  ],
  choir: [
    [
      6,
      '10:21',
      'arthur',
      'Thank you all. The carol singing raised £612 for the hospice, which is our best yet.',
    ],
    [
      1,
      '17:48',
      'margaret',
      'Concert dress is all black, with the blue scarf or tie. We have spares, so do ask.',
    ],
  ],
  hall: [
    [12, '09:15', 'graham', 'The roof fund has passed £8,000. Work can start in the spring.'],
    [2, '14:33', 'joyce', 'The boiler is mended. If you are last out, please leave the dial at 15.'],
  ],
  match: [
    [2, '16:02', 'dan', 'Their ground is waterlogged, so we are at the school field now. Same kick-off.'],
    [2, '16:03', 'dan', 'Directions are at https://oakfield.example.org/visit'],
    [2, '16:41', 'priya', 'Thanks Dan. Studs or astro boots?'],
    [2, '16:50', 'dan', 'Studs. It will be muddy!'],
    [2, '19:12', 'siobhan', "Could anyone take Niamh? I'm on an early shift."],
    [2, '19:20', 'priya', 'We can. Is 9 too early?'],
    [2, '19:21', 'priya', 'There is one more seat if anyone needs it'],
    [2, '19:27', 'siobhan', "Perfect, you're a star ⭐"],
    [1, '17:34', 'marcus', 'Can you pick up milk on the way home', 'deleted'],
    [1, '17:35', 'marcus', "Wrong chat, sorry. I'll bring the half-time oranges 🍊"],
    [1, '20:08', 'dan', 'Good man. That makes seven, so everyone plays the whole game.'],
  ],
  training: [
    [1, '08:14', 'yusuf', 'Emre left a green water bottle last week. Has anyone seen it?'],
    [1, '09:02', 'dan', "It's in my kit bag. I'll bring it."],
  ],
  awards: [
    [2, '13:10', 'helen', 'Trophies are ordered. Does anyone have a cake stand we could borrow?'],
    [2, '15:46', 'owen', 'Selling two sofas and a fridge, cash only, ring me for prices', 'reported'],
  ],
  rehearsal: [
    [2, '18:30', 'sam', "We'll start with the Sanctus. Please look at bars 35 to 50 beforehand."],
    [2, '18:58', 'tom', 'Are the tenors splitting there?'],
    [2, '19:05', 'sam', 'Yes. You and Imran take the top line.'],
    [1, '15:20', 'joyce', "It's my turn for the tea. Ginger cake or shortbread?"],
    [1, '15:28', 'imran', 'Both, surely'],
  ],
  youthChoir: [[1, '11:45', 'zoe', 'The main gate will be locked, so come in by the sports hall.']],
  badminton: [
    [2, '12:16', 'leah', "I've bought two tubes of shuttles."],
    [1, '18:52', 'imran', 'Has anyone a spare racket? Mine is being restrung.'],
  ],
};

/** Fills some threads. Everyone has read all but yesterday's messages. */
export default async function addChat({ clubs, sessions, people, ago }) {
  for (const [key, lines] of Object.entries(THREADS)) {
    const thread = clubs[key] ?? sessions[key];
    const club = thread.club ?? thread;
    let counter = 0;

    for (const [days, time, who, body, fate] of lines) {
      const author = people[who].in(club);
      const sentAt = toInstant(addDays(localDay(new Date(), club.timeZone), -days), time, club.timeZone);
      const seconds = differenceInSeconds(new Date(), sentAt);
      const message = await ago({ seconds }, () => say(author, thread, body));
      if (days > 1) counter = message.position;
      if (fate === 'deleted') await unsay(author, message);
      if (fate === 'reported') {
        await people.marcus
          .in(club)
          .post(`/messages/${message.id}/report`, { reason: 'Nothing to do with the club' });
      }
    }

    const members = (await club.founder.list('/members')).map(({ personRef }) => personRef);
    const adults = Object.values(people).filter(({ id }) => counter > 0 && members.includes(id));
    await Promise.all(adults.map((adult) => adult.in(club).put(`/threads/${thread.id}/read`, { counter })));
  }
}
