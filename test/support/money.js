import { book } from './bookings.js';
import { addSession, createAccount, startClub } from './people.js';

export const INSTRUCTIONS = 'Sort code 00-11-22, account 12345678';

/** A new club that can be paid directly. */
export async function startPayingClub(server, details) {
  const club = await startClub(await createAccount(server, { name: 'Tess Treasurer' }), details);
  await club.founder.patch('/club', { paymentInstructions: INSTRUCTIONS });
  return club;
}

export const addPlan = (club, details) =>
  club.founder.post('/plans', { name: 'Full year', price: 9000, periodMonths: 12, ...details });

export const addPassType = (club, details) =>
  club.founder.post('/pass-types', { name: 'Two sessions', price: 900, uses: 2, ...details });

export const addPaidSession = (club, details) =>
  addSession(club, { title: 'Skills camp', price: 550, ...details });

function itemTypeOf(item) {
  if (item.periodMonths) return 'membership';
  return item.uses ? 'pass' : 'session';
}

export const purchaseOf = (item, person) => ({
  itemType: itemTypeOf(item),
  itemId: item.id,
  personRef: person.id,
});

/** `caller` pays for a booked session, a plan or a pass type, for themselves or another `person`. */
export const pay = (caller, item, method, person = caller) =>
  caller.post('/payments', { ...purchaseOf(item, person), method });

export const payByCardInstead = (caller, session) =>
  caller.post('/payments', { ...purchaseOf(session, caller), method: 'card', insteadOfDirect: true });

export async function bookAndPay(caller, session, method, person = caller) {
  return {
    booking: await book(caller, session, person),
    payment: await pay(caller, session, method, person),
  };
}

export const readPayment = (caller, { id }) => caller.get(`/payments/${id}`);

export const record = (club, { id }) => club.founder.post(`/payments/${id}/record`);

export const refund = (club, { id }) => club.founder.post(`/payments/${id}/refund`);

/** Committee records that a person has paid for a plan or a pass type. */
export const sell = (club, item, person) => club.founder.post('/payments/received', purchaseOf(item, person));

/** Sells a new type of pass to a member, and gives the pass. */
export async function sellPass(club, member, details) {
  const { id } = await sell(club, await addPassType(club, details), member);
  return (await member.list('/passes')).find(({ paymentId }) => paymentId === id);
}

export const bookWithPass = (caller, session, pass) =>
  caller.post(`/sessions/${session.id}/bookings`, { personRef: pass.personRef, passId: pass.id });

export const usesLeft = async (caller, pass) =>
  (await caller.list('/passes')).find(({ id }) => id === pass.id).usesLeft;
