// Compares a file's families with the club. An import only adds: it changes no role, and brings nobody back.
import { LIMITS } from '#rules/limits.js';
import { isSameChild } from '#rules/sameChild.js';
import { byAddress, tooManyChildren } from '../../peopleFile/families.js';
import { keepReadable, LineProblem, quoted } from '../../peopleFile/problems.js';
import { listInvitations, listRoll } from '../../repositories/roll.js';

const BY_HAND = 'To ask them again, use Invite someone';

const howTheyWent = ({ removed }) => (removed ? 'was removed from the club' : 'has left the club');

/** An old spreadsheet must not undo a removal, or pester someone who has said no. */
function demandWelcome(email, { member, invitation }) {
  if (member?.status === 'left') throw new LineProblem(`${email} ${howTheyWent(member)}. ${BY_HAND}`);
  if (invitation?.status === 'declined') {
    const remedy = member ? 'They can put a child in the club from their profile' : BY_HAND;
    throw new LineProblem(`${email} declined an invitation. ${remedy}`);
  }
}

function placeAdult({ email }, known) {
  if (known.member?.status === 'active') return { outcome: 'here', currentRole: known.member.role };
  if (known.invitation?.open) return { outcome: 'waiting', currentRole: known.invitation.role };
  demandWelcome(email, known);
  return { outcome: 'new' };
}

function placeChild(child, known, arriving) {
  const { name, email, dateOfBirth } = child;
  const matches = known.dependants.filter((other) => isSameChild(child, other));
  if (matches.some(({ status }) => status === 'active')) return { outcome: 'here' };
  if (known.awaited.some((other) => isSameChild(child, other))) return { outcome: 'waiting' };
  if (!known.invitation?.open) demandWelcome(email, known);
  if (matches.length > 0) {
    throw new LineProblem(`${quoted(name)} ${howTheyWent(matches[0])}, and an import brings nobody back`);
  }
  if (known.dependants.length + known.awaited.length + arriving.length >= LIMITS.dependants) {
    throw tooManyChildren();
  }
  arriving.push({ name, dateOfBirth });
  return { outcome: 'new' };
}

function planFamily({ email, adult, children }, known, problems) {
  const arriving = [];
  const people = keepReadable(adult ? [adult, ...children] : children, problems, (person) => ({
    ...person,
    name: person.name ?? email,
    currentRole: null,
    ...(person.child ? placeChild(person, known, arriving) : placeAdult(person, known)),
  }));
  const invitee = {
    email,
    name: adult?.name,
    // Someone in the club keeps their role, so an invitation for their children offers none.
    role: known.member ? 'member' : (adult?.role ?? 'member'),
    children: [...known.awaited, ...arriving],
  };
  return { people, invitee, isOpen: Boolean(known.invitation?.open) };
}

/** A parent and a child on one line may have the same problem. */
const distinct = (problems) => [
  ...new Map(problems.map((each) => [`${each.line} ${each.message}`, each])).values(),
];

const inFileOrder = (items) => items.sort((one, other) => one.line - other.line);

/** Gives `people` and `problems`, the invitations `toSend`, and the open ones `toExtend` with more children. */
export async function planImport(call, file) {
  const roll = byAddress(await listRoll(call));
  const invitations = new Map((await listInvitations(call)).map((each) => [each.email, each]));
  function knownAt(email) {
    const [family, invitation] = [roll.get(email) ?? [], invitations.get(email)];
    return {
      member: family.find(({ child }) => !child),
      dependants: family.filter(({ child }) => child),
      invitation,
      awaited: invitation?.open ? invitation.children : [],
    };
  }

  const problems = [...file.problems];
  const plans = file.families.map((family) => planFamily(family, knownAt(family.email), problems));
  const changing = plans.filter(({ people }) => people.some(({ outcome }) => outcome === 'new'));
  return {
    people: inFileOrder(plans.flatMap(({ people }) => people)),
    problems: inFileOrder(distinct(problems)),
    toSend: changing.filter(({ isOpen }) => !isOpen).map(({ invitee }) => invitee),
    toExtend: changing.filter(({ isOpen }) => isOpen).map(({ invitee }) => invitee),
  };
}
