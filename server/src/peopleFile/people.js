// Who a row is about. A child's `email` is their parent's, since that is where the invitation goes.
import { ageOn } from '#rules/dates.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { isSameName } from '#rules/sameChild.js';
import { readContact, readPerson } from './cells.js';
import { LineProblem, quoted } from './problems.js';

const ADULT_AGE = 18;
// Younger than this, an address beside a child's name is taken for a parent's.
const OWN_ADDRESS_AGE = 16;

const called = ({ name }) => (name ? quoted(name) : 'This row');

function checkShape({ line, lastLine, cells, misquoted, above }, { width }) {
  if (above) throw new LineProblem('This row is above the column headings. Move it below them');
  if (misquoted) {
    const lost = lastLine > line ? `, so lines ${line} to ${lastLine} cannot be read` : '';
    throw new LineProblem(`A quotation mark (") is out of place or never closed${lost}. Remove it`);
  }
  if (cells.slice(width).some(Boolean)) {
    throw new LineProblem('This row has more cells than there are headings. Look for a stray separator');
  }
}

function asAdult(person) {
  if (!person.email) throw new LineProblem(`${called(person)} has no e-mail address`);
  return { ...person, child: false, guardianName: null };
}

function asChild(person, parent) {
  if (!person.name) throw new LineProblem("This row has a child's details, but not their name");
  if (!parent.email) throw new LineProblem(`${called(person)} needs a parent's e-mail address`);
  if (person.role !== 'member') {
    throw new LineProblem(
      `${called(person)} is listed as a child, so cannot be ${ROLE_PHRASES[person.role]}. Give an adult with that role a row of their own`,
    );
  }
  return { ...person, child: true, email: parent.email, guardianName: parent.name };
}

function standsAlone({ name, email, role, age, child }, parent) {
  if (child || (age !== null && age < OWN_ADDRESS_AGE)) return false;
  if (!parent.name && !parent.email) return true;
  const isGrown = age >= ADULT_AGE || role !== 'member';
  // A form that insists on a parent gets an adult's own details twice.
  const isOwnParent = Boolean(name && parent.name) && isSameName(name, parent.name);
  if (isOwnParent) return isGrown || (age === null && Boolean(email));
  return isGrown && Boolean(email) && (email !== parent.email || !parent.name);
}

function onePerson(self, parent, { parents }) {
  if (!self.name && !self.email && !self.dateOfBirth) return asAdult({ ...self, ...parent });
  if (standsAlone(self, parent)) return asAdult({ ...self, email: self.email ?? parent.email });
  // Where parents have a column for their address and left it empty, the other one may be the child's own.
  const mayBeOwn = parent.name && parents.some((fields) => fields.email);
  return asChild(self, { ...parent, email: parent.email ?? (mayBeOwn ? null : self.email) });
}

/** For a row with columns such as "Child's name". The columns that name no owner are then the adult's. */
function household(self, parent, [first, ...rest], columns) {
  const guardian = { name: parent.name ?? self.name, email: parent.email ?? self.email };
  // A plain "Date of birth" is the child's, unless they have a column of their own or it fits the adult.
  const datesChild = !columns.children[0].dateOfBirth && (self.minor || !self.name);
  const adult = datesChild ? { ...self, dateOfBirth: null, minor: false } : self;
  const child = {
    ...first,
    role: self.name ? first.role : self.role,
    dateOfBirth: datesChild ? self.dateOfBirth : first.dateOfBirth,
  };
  const children = [child, ...rest].map((each) => asChild(each, guardian));
  return self.name && self.email ? [asAdult(adult), ...children] : children;
}

/** A dependant has one guardian: the first parent who has an address. */
function readParent(cells, parents) {
  const hasAddress = ({ email = [] }) => email.some(({ index }) => cells[index]?.includes('@'));
  return readContact(cells, parents.find(hasAddress) ?? parents[0] ?? {});
}

/** Each is `{ line, name, email, role, dateOfBirth, child, guardianName, minor }`. */
export function peopleOn(row, columns, { dayOf, today }) {
  checkShape(row, columns);
  const { line, cells } = row;
  function read(fields) {
    const person = readPerson(cells, fields, dayOf);
    const age = person.dateOfBirth && ageOn(person.dateOfBirth, today);
    return { ...person, line, age, minor: age !== null && age < ADULT_AGE };
  }

  const self = read(columns.self);
  const parent = readParent(cells, columns.parents);
  const children = columns.children.map(read).filter(({ name, dateOfBirth }) => name || dateOfBirth);
  return children.length > 0
    ? household(self, parent, children, columns)
    : [onePerson(self, parent, columns)];
}
