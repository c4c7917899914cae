import { book, cancelBooking, editSession } from '../../test/support/bookings.js';
import {
  addPassType,
  addPlan,
  bookWithPass,
  pay,
  readPayment,
  record,
  refund,
} from '../../test/support/money.js';
import { addSession } from '../../test/support/people.js';

export const after = ['sessions'];

const SETTINGS = {
  football: {
    paymentInstructions:
      'Transfer to Riverside Juniors FC, sort code 00-11-22, account 12345678. Or hand cash to Helen at training.',
    refundPolicy: 'We refund in full if you cancel at least 48 hours before the start.',
  },
  choir: {
    paymentInstructions:
      'Transfer to Ashcombe Community Choir, sort code 00-33-44, account 87654321. Arthur also takes cash at the tea break.',
    refundPolicy: 'Workshops are refunded if someone else takes your place. Subscriptions are not refunded.',
  },
  hall: {
    paymentInstructions: 'Put cash in the box by the kitchen, in an envelope marked with your reference.',
  },
};

async function addOffers({ football, choir, hall }) {
  return {
    season: await addPlan(football, { name: 'Full season', price: 12_000 }),
    monthly: await addPlan(football, { name: 'Month by month', price: 1400, periodMonths: 1 }),
    campPass: await addPassType(football, { name: 'Three camp days', price: 4500, uses: 3, validMonths: 12 }),
    choirYear: await addPlan(choir, { name: 'Full year', price: 9000 }),
    choirTerm: await addPlan(choir, { name: 'One term', price: 3500, periodMonths: 4 }),
    friend: await addPlan(hall, { name: 'Friend of the hall', price: 1500 }),
    yogaPass: await addPassType(hall, { name: 'Ten classes', price: 5000, uses: 10, validMonths: 6 }),
  };
}

/** How many days ago, what was bought, how the payment went, and for whom. */
const PURCHASES = [
  [40, 'monthly', 'card', 'emre'],
  [28, 'season', 'card', 'zara niamh cian lily'],
  [27, 'choirYear', 'recorded', 'margaret arthur joyce'],
  [27, 'yogaPass', 'card', 'sam zoe'],
  [24, 'monthly', 'card', 'anaya'],
  [20, 'choirYear', 'card', 'sam tom beatrice'],
  [18, 'season', 'recorded', 'tobi femi finn'],
  [12, 'choirTerm', 'card', 'rohan imran'],
  [9, 'friend', 'recorded', 'graham joyce arthur'],
  [8, 'campPass', 'card', 'anaya zara'],
  [6, 'season', 'direct', 'noah'],
  [5, 'choirTerm', 'direct', 'owen'],
  [4, 'quiz', 'card', 'arthur imran marcus'],
  [3, 'tournament', 'card', 'tobi lily'],
  [2, 'workshop', 'card', 'joyce helen'],
  [2, 'workshop', 'direct', 'tom'],
  [1, 'camp', 'card', 'niamh bartholomew carys elif'],
  [1, 'camp', 'direct', 'anaya'],
];

/** Gives `offers`, by the names above, and `payments`, by item and person: `payments.camp.anaya`. */
export default async function addMoney({ server, clubs, sessions, people, children, ago }) {
  for (const [clubKey, settings] of Object.entries(SETTINGS)) {
    await ago({ days: 41 }, () => clubs[clubKey].founder.patch('/club', settings));
  }
  const offers = await addOffers(clubs);
  const startsAt = new Date(Date.parse(sessions.camp.startsAt) + 4 * 86_400_000).toISOString();
  const tournament = await addSession(clubs.football, {
    title: 'Five-a-side tournament',
    category: 'Matches',
    price: 800,
    startsAt,
  });
  const items = { ...sessions, ...offers, tournament };

  async function buy(item, how, person) {
    const club = Object.values(clubs).find(({ id }) => id === item.clubId);
    const payer = (person.guardian ?? person).in(club);
    if (item.startsAt) await book(payer, item, person);
    const payment = await pay(payer, item, how === 'card' ? how : 'direct', person);
    if (how === 'recorded') await record(club, payment);
    if (how === 'card') server.cards.settle(payment, 'paid');
    return readPayment(payer, payment);
  }

  const payments = {};
  for (const [days, name, how, keys] of PURCHASES) {
    payments[name] ??= {};
    for (const key of keys.split(' ')) {
      payments[name][key] = await ago({ days }, () => buy(items[name], how, people[key] ?? children[key]));
    }
  }

  const sam = people.sam.in(clubs.hall);
  const [pass] = await sam.list('/passes');
  for (const week of sessions.yoga.earlier) await ago({ days: 26 }, () => bookWithPass(sam, week, pass));

  await cancelBooking(people.yusuf.in(clubs.football), { id: payments.camp.elif.bookingId });
  await editSession(clubs.football.founder, tournament, { status: 'cancelled' });
  await refund(clubs.football, payments.tournament.lily);
  return { offers, payments };
}
