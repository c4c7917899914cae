import { formatMoney } from '#rules/money.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { counted } from '../../utils/words';

const SETTING_NAMES = {
  name: 'name',
  kind: 'kind',
  currency: 'currency',
  timeZone: 'time zone',
  paymentInstructions: 'payment instructions',
  refundPolicy: 'refund policy',
};

const kind = (icon, tone, says) => ({ icon, tone, says });

const paymentIn = ({ person, isSelf, amount, itemName, club }) =>
  `${isSelf ? 'their own' : `${person}'s`} ${formatMoney(amount, club.currency)} for ${itemName}`;

// `says` is given the entry's details, with the names `actor` and `person`, and the `club`.
const KINDS = {
  'club.started': kind('flag-outline', 'gold', ({ actor }) => `${actor} started the club`),
  'club.changed': kind(
    'cog-outline',
    'info',
    ({ actor, fields }) =>
      `${actor} changed the club's ${fields.map((field) => SETTING_NAMES[field]).join(', ')}`,
  ),
  'code.renewed': kind('autorenew', 'info', ({ actor }) => `${actor} renewed the join code`),
  'code.turnedOn': kind('key-outline', 'info', ({ actor }) => `${actor} turned joining by code on`),
  'code.turnedOff': kind('key-remove', 'info', ({ actor }) => `${actor} turned joining by code off`),
  'member.joined': kind('account-plus', 'good', ({ actor }) => `${actor} joined with the code`),
  'member.left': kind('exit-run', 'quiet', ({ actor }) => `${actor} left`),
  'member.removed': kind(
    'account-remove-outline',
    'bad',
    ({ actor, person }) => `${actor} removed ${person}`,
  ),
  'role.changed': kind(
    'shield-star-outline',
    'gold',
    ({ actor, person, role }) => `${actor} made ${person} ${ROLE_PHRASES[role]}`,
  ),
  'committee.appointed': kind(
    'shield-star-outline',
    'gold',
    ({ person }) => `Whoever runs this Hatstand put ${person} on the committee`,
  ),
  'people.imported': kind(
    'table-account',
    'waiting',
    ({ actor, count }) => `${actor} imported ${counted(count, 'person', 'people')}`,
  ),
  'dependant.joined': kind(
    'human-male-child',
    'good',
    ({ actor, person }) => `${actor} put ${person} in the club`,
  ),
  'dependant.left': kind(
    'human-male-child',
    'quiet',
    ({ actor, person }) => `${actor} took ${person} out of the club`,
  ),
  'message.removed': kind(
    'message-off-outline',
    'bad',
    ({ actor, person }) => `${actor} removed a message by ${person}`,
  ),
  'invitation.sent': kind(
    'email-fast-outline',
    'waiting',
    ({ actor, person, role }) => `${actor} invited ${person} as ${ROLE_PHRASES[role]}`,
  ),
  'invitation.changed': kind(
    'email-edit-outline',
    'waiting',
    ({ actor, person, role }) => `${actor} invited ${person} as ${ROLE_PHRASES[role]} instead`,
  ),
  'invitation.withdrawn': kind(
    'email-off-outline',
    'quiet',
    ({ actor, person }) => `${actor} withdrew the invitation to ${person}`,
  ),
  'invitation.declined': kind(
    'email-off-outline',
    'quiet',
    ({ person }) => `The invitation to ${person} was declined`,
  ),
  'invitation.accepted': kind(
    'account-check-outline',
    'good',
    ({ actor, role }) => `${actor} joined by invitation, as ${ROLE_PHRASES[role]}`,
  ),
  'payment.recorded': kind('cash-check', 'good', (entry) => `${entry.actor} recorded ${paymentIn(entry)}`),
  'payment.unrecorded': kind(
    'undo',
    'waiting',
    (entry) => `${entry.actor} undid the record of ${paymentIn(entry)}`,
  ),
  'payment.refunded': kind('cash-refund', 'info', (entry) => `${entry.actor} refunded ${paymentIn(entry)}`),
  'refund.declined': kind(
    'cash-lock',
    'quiet',
    (entry) => `${entry.actor} declined to refund ${paymentIn(entry)}`,
  ),
};

// A phone's app can be older than the server.
const UNKNOWN = kind('history', 'quiet', ({ actor }) => `${actor} made a change`);

/** An entry of the club log as `{ icon, tone, sentence }`. A deleted person has no name to give. */
export function wordEntry(entry, club) {
  const { icon, tone, says } = KINDS[entry.kind] ?? UNKNOWN;
  const actor = entry.actorName ?? 'A former member';
  const isSelf = entry.personRef && entry.personRef === entry.actorId;
  const person = isSelf ? 'themselves' : (entry.personName ?? 'someone');
  return { icon, tone, sentence: says({ ...entry.details, actor, person, isSelf, club }) };
}
