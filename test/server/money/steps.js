import assert from 'node:assert/strict';
import Papa from 'papaparse';
import { readBooking } from '../../support/bookings.js';
import { addPaidSession, startPayingClub } from '../../support/money.js';
import { enrol } from '../../support/people.js';

/** A club whose `cards` behave as asked, with a member and a session of one place at 550. */
export async function scene(server, { cards = 'paid', ...details } = {}) {
  const club = await startPayingClub(server, details);
  server.cards.behave(club, cards);
  return { club, member: await enrol(club), session: await addPaidSession(club, { capacity: 1 }) };
}

export const assertHas = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

export const statusOf = async (caller, booking) => (await readBooking(caller, booking)).status;

export const owedBy = async (member) =>
  (await member.list('/clubs')).find(({ id }) => id === member.clubId).unpaid;

export const loggedKinds = async (club) =>
  (await club.founder.list('/log')).map(({ kind }) => kind).filter((kind) => /^(payment|refund)/.test(kind));

/** The rows of the export, by their headings. */
export const exported = async (club, query = '') =>
  Papa.parse(await club.founder.get(`/payments/export?${query}`), { header: true, skipEmptyLines: true })
    .data;
