import { addressOf } from '../logins.js';

// The club log sorts by insertion order, so today's invitations run after the backdated payments.
export const after = ['money'];

const INVITATIONS = [
  { clubKey: 'football', personKey: 'kofi', role: 'coach' },
  { clubKey: 'football', personKey: 'lucy', role: 'member' },
  { clubKey: 'choir', personKey: 'nina', role: 'member' },
];

export default async function addInvitations({ clubs }) {
  for (const { clubKey, personKey, role } of INVITATIONS) {
    await clubs[clubKey].founder.post('/invitations', { email: addressOf(personKey), role });
  }
}
