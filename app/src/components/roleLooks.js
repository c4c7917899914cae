import { ROLE_NAMES, ROLES } from '#rules/permissions.js';

export const ROLE_LOOKS = {
  member: { icon: 'account-outline', tone: 'info', says: 'Books, pays and chats, for their own family' },
  coach: {
    icon: 'whistle-outline',
    tone: 'good',
    says: 'Also runs the sessions they coach, and takes the register',
  },
  committee: {
    icon: 'shield-star-outline',
    tone: 'gold',
    says: 'Runs the club: its people, sessions and money',
  },
};

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value], ...ROLE_LOOKS[value] }));
