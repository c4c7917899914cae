import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { id, pageOf, pageQuery } from '#rules/schemas/common.js';
import { findBooking, listAttendees, listFamilyBookings } from '../repositories/bookingLists.js';
import { findSession } from '../repositories/sessions.js';
import { bookPlaces, cancelBooking, demandOwnFamily } from '../services/bookings.js';
import { bookWithPass } from '../services/money/passBookings.js';
import { attendee, booking } from './replies/bookings.js';

const whoMessage = `Choose 1 to ${LIMITS.peopleInOneBooking} people`;

const group = z.object({
  personRefs: z.array(id, whoMessage).min(1, whoMessage).max(LIMITS.peopleInOneBooking, whoMessage),
  restOfRepeat: z.boolean().optional(),
});

const theSession = (call, { params }) => findSession(call, params.id);
const theBooking = (call, { params }) => findBooking(call, params.id);

export default [
  {
    route: 'POST /sessions/:id/bookings',
    summary: 'Book a place, or join the waitlist if there is none. A pass also pays for a held place.',
    scope: 'club',
    action: 'booking.make',
    subject: theSession,
    body: z.object({ personRef: id, passId: id.nullish() }),
    reply: booking,
    status: 201,
    async handle(call, { subject, body }) {
      if (body.passId) return bookWithPass(call, subject, body);
      const [made] = await bookPlaces(call, subject, { personRefs: [body.personRef] });
      return made;
    },
  },
  {
    route: 'POST /sessions/:id/group-bookings',
    summary: 'Book several people, and the rest of a free weekly repeat, in one go',
    scope: 'club',
    action: 'booking.make',
    subject: theSession,
    body: group,
    reply: pageOf(booking),
    status: 201,
    handle: async (call, { subject, body }) => ({ items: await bookPlaces(call, subject, body), next: null }),
  },
  {
    route: 'GET /sessions/:id/bookings',
    summary: 'List who is booked and who is waiting',
    scope: 'club',
    action: 'register.take',
    subject: theSession,
    query: pageQuery,
    reply: pageOf(attendee),
    handle: (call, { subject, query }) => listAttendees(call, subject.id, query),
  },
  {
    route: 'GET /bookings',
    summary: "List the family's bookings: all of them latest first, or the upcoming ones soonest first",
    scope: 'club',
    action: 'booking.make',
    query: pageQuery.extend({ upcoming: z.stringbool().optional() }),
    reply: pageOf(booking),
    handle: (call, { query }) => listFamilyBookings(call, query),
  },
  {
    route: 'GET /bookings/:id',
    summary: 'Read a booking',
    scope: 'club',
    action: 'booking.make',
    subject: theBooking,
    reply: booking,
    handle(call, { subject }) {
      demandOwnFamily(call, subject);
      return subject;
    },
  },
  {
    route: 'DELETE /bookings/:id',
    summary: 'Cancel a booking, or leave the waitlist',
    scope: 'club',
    action: 'booking.make',
    subject: theBooking,
    reply: booking,
    handle: (call, { subject }) => cancelBooking(call, subject),
  },
];
