/** `caller` books themselves, or another `person`, on a session. */
export const book = (caller, session, person = caller) =>
  caller.post(`/sessions/${session.id}/bookings`, { personRef: person.id });

export const readSession = (caller, { id }) => caller.get(`/sessions/${id}`);

export const readBooking = (caller, { id }) => caller.get(`/bookings/${id}`);

export const cancelBooking = (caller, { id }) => caller.delete(`/bookings/${id}`);

/** Edits the latest copy of a session. */
export async function editSession(caller, session, changes) {
  const { updatedAt } = await readSession(caller, session);
  return caller.patch(`/sessions/${session.id}`, { updatedAt, ...changes });
}
