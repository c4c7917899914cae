import { formatDay, localDay } from '#rules/dates.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { findInvitation } from '../repositories/invitations.js';
import {
  findActiveByEmail,
  findActivePerson,
  listCommitteeIds,
  listFamilyRows,
} from '../repositories/members.js';

export default {
  'invitation.sent': {
    async word(call, { invitationId }) {
      const invitation = await findInvitation(call, invitationId);
      if (!invitation) return null;
      const { email, role, senderName, expiresAt } = invitation;
      // Someone who is in the club is invited only for a child, and keeps their role.
      const purpose = (await findActiveByEmail(call, email))
        ? `bring more of your family into ${call.club.name}`
        : `join ${call.club.name} as ${ROLE_PHRASES[role]}`;
      const lastDay = formatDay(localDay(expiresAt, call.club.timeZone));
      return {
        title: "You're invited to join",
        text: [
          `${senderName ?? 'The committee'} has invited you to ${purpose}.`,
          'The club uses Hatstand for its sessions, bookings, payments and chat. It is free to use.',
          `Sign in or register with this e-mail address to answer. The invitation ends on ${lastDay}.`,
        ].join('\n\n'),
        path: `/invite/${call.clubId}`,
        button: 'See the invitation',
      };
    },
  },

  'member.joined': {
    topic: 'announcements',
    async word(call, { personRef }) {
      const member = await findActivePerson(call, personRef);
      if (!member) return null;
      return {
        title: `${member.name} has joined`,
        text: "They used the club's join code. If you don't know them, remove them and renew the code.",
        path: `/c/${call.clubId}/people/${member.id}`,
        button: 'See their details',
        only: await listCommitteeIds(call),
      };
    },
  },

  'member.removed': {
    evenIfLeft: true,
    async word(call, { personRef }, [userId]) {
      const member = (await listFamilyRows(call, userId)).find((row) => row.personRef === personRef);
      if (!member?.removed) return null;
      const [who, whose] = member.guardianId ? [member.name, 'Their'] : ['you', "Your family's"];
      return {
        title: `The committee has removed ${who} from the club`,
        text: `${whose} bookings for the club's future sessions are cancelled. If this is a mistake, ask the committee for an invitation.`,
      };
    },
  },
};
