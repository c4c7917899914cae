import { localDay } from '#rules/dates.js';
import { passStatus } from '#rules/memberships.js';
import { conflict, notFound } from '../../refusals.js';
import { findBooking } from '../../repositories/bookingLists.js';
import { choosePass, findLatestBooking } from '../../repositories/bookings.js';
import { currentClub } from '../../repositories/clubs.js';
import { lockPasses } from '../../repositories/passes.js';
import { dropPaymentsFor, findOpenPayment } from '../../repositories/payments.js';
import { lockSession } from '../../repositories/sessions.js';
import { bookPlaces, peopleToBook } from '../bookings.js';
import { givePlaces, settlePlaces } from '../bookingStates.js';

const WHY_NOT = {
  cancelled: 'This pass has been cancelled',
  used_up: 'This pass has no uses left',
  expired: "This pass isn't valid on that day",
};

async function demandUsablePass(call, session, { personRef, passId }) {
  const [pass] = await lockPasses(call, [passId]);
  if (pass?.personRef !== personRef) throw notFound('This person has no such pass');
  const { timeZone } = await currentClub(call);
  const status = passStatus(pass, localDay(session.startsAt, timeZone));
  if (status !== 'active') throw conflict(`pass_${status}`, WHY_NOT[status]);
}

async function canTakePass(call, { status, sessionId, personRef, passId: chosen }, passId) {
  if (status === 'confirmed') return Boolean(await findOpenPayment(call, { itemId: sessionId, personRef }));
  return status === 'pending_payment' || (status === 'waitlisted' && chosen !== passId);
}

/** Books with a pass, or puts it to the person's unpaid or waiting booking. A use is spent only on a place. */
export async function bookWithPass(call, { id }, { personRef, passId }) {
  await peopleToBook(call, [personRef]);
  const session = await lockSession(call, id);
  await settlePlaces(call, [session]);
  await demandUsablePass(call, session, { personRef, passId });

  const latest = await findLatestBooking(call, id, personRef);
  const [booking] =
    latest && (await canTakePass(call, latest, passId))
      ? [latest]
      : await bookPlaces(call, session, { personRefs: [personRef] });
  if (booking.price > 0) {
    await choosePass(call, booking.id, passId);
    await dropPaymentsFor(call, [booking.id]);
    if (booking.status !== 'waitlisted') await givePlaces(call, [{ ...booking, passId }]);
  }
  return findBooking(call, booking.id);
}
