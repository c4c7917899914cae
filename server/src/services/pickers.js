import { listUserIdsAt } from '../repositories/acrossClubs/joining.js';
import { acrossClubs } from '../repositories/walls.js';
import { tellUsers } from './live.js';

/** Has these people's open apps fetch their list of clubs again. */
export const refreshPickers = (call, userIds) =>
  tellUsers(call, userIds, { type: 'changed', what: ['clubs'] });

/** The same for whoever has the addresses of these invitations. The caller learns nothing of who does. */
export async function refreshInvitees(call, invitations) {
  const emails = invitations.map(({ email }) => email);
  if (emails.length === 0) return;
  await refreshPickers(call, await acrossClubs(call, (outside) => listUserIdsAt(outside, emails)));
}
