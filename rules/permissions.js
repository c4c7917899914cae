// Who may do what in a club. The server enforces this table on every call, and the app's
// "What can I do here?" screen and docs/permissions.md put it into words.

export const ROLES = ['member', 'coach', 'committee'];
export const ROLE_NAMES = { member: 'Member', coach: 'Coach', committee: 'Committee' };
/** Each role as it reads after "as" or "is now". */
export const ROLE_PHRASES = { member: 'a member', coach: 'a coach', committee: 'a committee member' };

const grant = (words, holds) => ({ words, holds, hasCondition: true });

const yes = { words: 'Yes', holds: () => true, hasCondition: false };
const whenAssigned = grant('Sessions they coach', (session, user) => session.coachId === user.id);
const whenAuthor = grant('Their own', (message, user) => message.authorId === user.id);
const exceptAnnouncements = grant('Except announcements', (thread) => thread.kind !== 'announcements');

const everyone = { member: yes, coach: yes, committee: yes };
const committee = { committee: yes };

// `on` names the kind of thing, besides the club, whose `can` lists the action.
export const PERMISSIONS = {
  'club.view': { says: 'See sessions, plans, pass types and announcements', ...everyone },
  'booking.make': { says: 'Book, cancel and see bookings for their own family', on: 'session', ...everyone },
  'payment.make': { says: 'Buy, pay and see payments for their own family', ...everyone },
  'family.enrol': { says: 'Put a dependant in the club, or take them out', ...everyone },
  'club.leave': { says: 'Leave the club, unless they are the last of its committee', ...everyone },
  'thread.read': {
    says: 'Read and mute threads, report a message, block a person',
    on: 'thread',
    ...everyone,
  },
  'message.post': {
    says: 'Post in a thread',
    on: 'thread',
    member: exceptAnnouncements,
    coach: exceptAnnouncements,
    ...committee,
  },
  'message.delete': { says: 'Delete a message', member: whenAuthor, coach: whenAuthor, ...committee },
  'member.list': { says: 'See the names on the member list', coach: yes, ...committee },
  'register.take': {
    says: 'See who is booked, take the register and add walk-ins',
    on: 'session',
    coach: whenAssigned,
    ...committee,
  },
  'session.edit': { says: 'Edit or cancel a session', on: 'session', coach: whenAssigned, ...committee },
  'session.setTerms': { says: "Change a session's price or coach", on: 'session', ...committee },
  'session.create': { says: 'Create sessions and events', ...committee },
  'booking.manage': { says: 'Book or cancel for anyone', on: 'session', ...committee },
  'attendance.review': { says: 'See and export attendance', ...committee },
  'announcement.post': { says: 'Post announcements', ...committee },
  'report.review': { says: 'See and settle reports of messages', on: 'thread', ...committee },
  'payment.manage': { says: 'See who has paid, record a payment, refund and export', ...committee },
  'plan.manage': { says: 'Set up plans and pass types', ...committee },
  'member.details': { says: 'See e-mail addresses, dates of birth and invitations', ...committee },
  'member.manage': { says: 'Invite, import, change a role and remove a person', ...committee },
  'club.manage': { says: 'Change club settings, and see and renew the join code', ...committee },
  'log.view': { says: 'Read the club log', ...committee },
};

/** Whether a role may take the action on anything at all. */
export const roleAllows = (role, action) => PERMISSIONS[action][role] !== undefined;

/** Whether any role's answer depends on the thing acted on. */
export const dependsOnSubject = (action) => ROLES.some((role) => PERMISSIONS[action][role]?.hasCondition);

/** Whether a caller, `{ role, user }`, may take the action on this subject. */
export const may = ({ role, user }, action, subject) =>
  PERMISSIONS[action][role]?.holds(subject, user) ?? false;

const ACTIONS = Object.keys(PERMISSIONS);
const actionsOn = (kind) => ACTIONS.filter((action) => PERMISSIONS[action].on === kind);
const ACTIONS_BY_KIND = { session: actionsOn('session'), thread: actionsOn('thread') };

/** The `can` of a session or a thread. */
export const allowedActions = (caller, kind, subject) =>
  ACTIONS_BY_KIND[kind].filter((action) => may(caller, action, subject));

/** The `can` of a club: everything the role may do somewhere in it. */
export const clubActions = (role) => ACTIONS.filter((action) => roleAllows(role, action));
