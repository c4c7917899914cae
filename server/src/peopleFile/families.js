// Everyone at one address is one family, and gets one invitation.
import { LIMITS } from '#rules/limits.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { isSameChild, isSameName } from '#rules/sameChild.js';
import { groupedBy } from '../rows.js';
import { keepReadable, LineProblem, quoted } from './problems.js';
import { rankOf } from './roles.js';

export const byAddress = (people) => groupedBy(people, ({ email }) => email);

export const tooManyChildren = () =>
  new LineProblem(`One e-mail address can have up to ${LIMITS.dependants} children`);

function clashBetween(kept, { name, role }) {
  if (name && kept.name && !isSameName(name, kept.name)) {
    return `${quoted(name)} has the same e-mail address as ${quoted(kept.name)} on line ${kept.line}. An adult needs their own, and a child needs a date of birth or a parent's name`;
  }
  if (role === kept.role) return undefined;
  return `Line ${kept.line} has the same person as ${ROLE_PHRASES[kept.role]}, and the lower role stands. Keep one of the two rows`;
}

function chooseAdult(adults, problems) {
  const [kept, ...others] = adults.toSorted((one, other) => rankOf(one.role) - rankOf(other.role));
  for (const other of others) {
    const message = clashBetween(kept, other);
    if (message) problems.push({ line: other.line, message });
    else kept.name ??= other.name;
  }
  return kept;
}

function distinctChildren(children, problems) {
  const seen = [];
  return keepReadable(children, problems, (child) => {
    if (seen.length === LIMITS.dependants) throw tooManyChildren();
    const earlier = seen.find((other) => isSameChild(child, other));
    if (earlier) earlier.dateOfBirth ??= child.dateOfBirth;
    else seen.push(child);
    return earlier ? [] : child;
  });
}

/** A parent who has no row of their own, if their children's rows name them. */
function parentOf(children) {
  const { line, email, guardianName: name } = children.find(({ guardianName }) => guardianName) ?? {};
  return name && { line, name, email, role: 'member', dateOfBirth: null, child: false, guardianName: null };
}

function familyOf(people, problems) {
  // Someone of 16 or 17 may have an address of their own, but not one that they share.
  const isShared = people.some(({ name }) => name !== people[0].name);
  const isChild = ({ child, minor, name, role }) => child || (minor && isShared && name && role === 'member');
  const children = distinctChildren(people.filter(isChild), problems);
  const adults = people.filter((person) => !isChild(person));
  const adult = chooseAdult(adults, problems) ?? parentOf(children);
  return {
    email: people[0].email,
    adult,
    children: children.map((each) => ({ ...each, child: true, guardianName: adult?.name ?? null })),
  };
}

/** Each is `{ email, adult, children }`. There is no `adult` where the file gives only their address. */
export const familiesOf = (people, problems) =>
  [...byAddress(people).values()].map((group) => familyOf(group, problems));
