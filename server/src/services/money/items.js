// An item is what a purchase, `{ itemType, itemId, personRef }`, names. Its amount is always the server's.
import { localDay } from '#rules/dates.js';
import { passStatus } from '#rules/memberships.js';
import { forbidden, notFound } from '../../refusals.js';
import { findBooking } from '../../repositories/bookingLists.js';
import { findLatestBooking } from '../../repositories/bookings.js';
import { currentClub } from '../../repositories/clubs.js';
import { lockHolder } from '../../repositories/holdings.js';
import { findActivePerson } from '../../repositories/members.js';
import { OFFERS } from '../../repositories/offers.js';
import { unspentPassesOf } from '../../repositories/passes.js';
import { findRepeated } from '../../repositories/payments.js';
import { findSession, lockSessions } from '../../repositories/sessions.js';
import { settlePlaces } from '../bookingStates.js';
import { periodOf } from './holdings.js';

/** Takes the lock that guards an item's payments. A session's lapsed holds are handed on first. */
export async function lockItem(call, { itemType, itemId, personRef }) {
  if (itemType === 'session') await settlePlaces(call, await lockSessions(call, [itemId]));
  else await lockHolder(call, personRef);
}

async function findPlace(call, { itemId, personRef }) {
  const session = await findSession(call, itemId);
  if (!session) throw notFound();
  const booking = await findLatestBooking(call, itemId, personRef);
  return { itemName: session.title, amount: (booking ?? session).price, session, booking };
}

async function findOffer(call, { itemType, itemId }) {
  const offer = await OFFERS[itemType].find(call, itemId);
  if (!offer) throw notFound();
  const { name, price, periodMonths, validMonths, uses, retired } = offer;
  return { itemName: name, amount: price, months: periodMonths ?? validMonths, uses, retired };
}

/** The item with its name and amount, the `userId` of the adult who pays, and its booking or its terms. */
export async function findItem(call, purchase) {
  const details = await (purchase.itemType === 'session' ? findPlace : findOffer)(call, purchase);
  const person = await findActivePerson(call, purchase.personRef);
  if (!person) throw notFound("That person isn't in this club");
  const payer = person.guardianId ? await findActivePerson(call, person.guardianId) : person;
  return { ...purchase, ...details, personName: person.name, userId: payer.personRef, payerName: payer.name };
}

export async function findOwnItem(call, purchase) {
  const item = await findItem(call, purchase);
  if (item.userId !== call.user.id) throw forbidden();
  return item;
}

async function describePlace(call, { session, booking, personRef }) {
  if (!booking) throw notFound('There is no booking to pay for');
  const day = localDay(session.startsAt, (await currentClub(call)).timeZone);
  const shown = await findBooking(call, booking.id);
  const passes = await unspentPassesOf(call, personRef);
  return {
    startsAt: session.startsAt,
    booking: { ...shown, passId: booking.passId },
    // A device's own clock may be wrong, so it counts down from this.
    secondsLeft: shown.heldUntil && Math.floor((Date.parse(shown.heldUntil) - Date.parse(call.now)) / 1000),
    passes: passes
      .map((pass) => ({ ...pass, status: passStatus(pass, day) }))
      .filter(({ status }) => status === 'active'),
  };
}

/** What Checkout shows before anything is paid. */
export async function describeCheckout(call, purchase) {
  const item = await findOwnItem(call, purchase);
  const details = await (item.session ? describePlace : periodOf)(call, item);
  return { ...item, ...details, paymentId: (await findRepeated(call, item, call.now))?.id };
}
