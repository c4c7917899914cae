/** Two sessions clash when they share some time. One may start as the other ends. */
export const overlap = (a, b) => a.startsAt < b.endsAt && b.startsAt < a.endsAt;

const NOTES = { coaching: 'coaching', waitlisted: 'on the waitlist', pending_payment: 'awaiting payment' };

/** Zara, Sam (coaching) */
export const whoTakesPart = (people) =>
  people.map(({ name, status }) => (NOTES[status] ? `${name} (${NOTES[status]})` : name)).join(', ');
