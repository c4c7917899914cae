// What the cells of one row say about one person.
import { LIMITS } from '#rules/limits.js';
import { characterCount, email as emailSchema } from '#rules/schemas/common.js';
import { LineProblem, quoted } from './problems.js';
import { roleNamed } from './roles.js';

const NOTHING = /^([-–—?.]+|""|#?n\/a|tbc|unknown|not known)$/i;
// These are also names, so they mean nothing only in other columns.
const NOTHING_BUT_A_NAME = /^(na|nan|none|null|no)$/i;
const NAME_FIELDS = ['name', 'firstName', 'surname'];
// Under a heading as bare as "Child" or "Parent", these answer a question and name nobody.
const YES_OR_NO = /^(y|n|yes|no|true|false|x|none|\d+)$/i;
const LONGEST_ADDRESS = 400;
const NAME_AND_ADDRESS = /^([^<>]*)<([^<>]*)>$|^([^()@]*)\(([^()]*)\)$/;
// What is left of an accent once a program has opened UTF-8 as something else and saved it again.
const GARBLED = /\ufffd|[ÃÂ][\u0080-\u00bf]|â€|\p{Cc}/u;
const SPREADSHEET_ERROR = /^#(name\?|ref!|value!|error!)/i;

const saysNothing = (text, { field, secondBest }) =>
  !text ||
  NOTHING.test(text) ||
  (NAME_FIELDS.includes(field) ? secondBest && YES_OR_NO.test(text) : NOTHING_BUT_A_NAME.test(text));

/** The text of a field, which several columns may hold as long as they agree. */
function textIn(cells, columns = []) {
  const [first, ...more] = columns.filter((column) => !saysNothing(cells[column.index], column));
  if (!first) return '';
  const other = more.find(({ index }) => cells[index].toLowerCase() !== cells[first.index].toLowerCase());
  if (!other) return cells[first.index];
  const says = ({ heading, index }) => `${quoted(heading)} says ${quoted(cells[index])}`;
  throw new LineProblem(`The column ${says(first)}, but ${says(other)}. Rename or remove one of them`);
}

const notAnAddress = (cell) =>
  new LineProblem(`${quoted(cell)} is not an e-mail address. Write it like name@example.org`);

/** Reads `name@example.org` or `Name <name@example.org>`. */
function readAddress(cell) {
  if (!cell) return { email: null, name: '' };
  if (cell.length > LONGEST_ADDRESS) throw notAnAddress(cell);
  const text = cell.normalize('NFKC').replace(/[,;.]$/, '');
  const [name, address] = NAME_AND_ADDRESS.exec(text)
    ?.slice(1)
    .filter((part) => part !== undefined) ?? ['', text];
  const email = emailSchema.safeParse(address.replace(/^mailto:/i, '')).data;
  if (email) return { email, name: name.trim().replace(/^(["'])(.*)\1$/, '$2') };
  if (/@[^@\s,;/]*[\s,;/][^@]*@/.test(text)) {
    throw new LineProblem(`${quoted(cell)} is more than one e-mail address. Keep the one to invite`);
  }
  throw notAnAddress(cell);
}

function joinName(whole, firstName, surname) {
  if (!whole || (firstName && surname)) return `${firstName} ${surname}`.trim();
  // Beside a Surname column, Name may hold the first name or all of it.
  if (surname) return whole.includes(' ') && hasWords(whole, surname) ? whole : `${whole} ${surname}`;
  return firstName && !hasWords(whole, firstName) ? `${firstName} ${whole}` : whole;
}

function hasWords(name, part) {
  const spaced = (text) => ` ${text.toLowerCase().replaceAll(',', '')} `;
  return spaced(name).includes(spaced(part));
}

function checkName(name, email) {
  if (!name || name.toLowerCase() === email) return null;
  if (characterCount(name) > LIMITS.name) {
    throw new LineProblem(`The name ${quoted(name)} is longer than ${LIMITS.name} characters`);
  }
  if (GARBLED.test(name) || SPREADSHEET_ERROR.test(name)) {
    throw new LineProblem(`The name ${quoted(name)} has been garbled. Type it again`);
  }
  if (/\w@[\w-]+\.\w/.test(name)) throw new LineProblem(`The name ${quoted(name)} holds an e-mail address`);
  return name;
}

/** The `name` and `email` in these columns. Either may be null. */
export function readContact(cells, fields) {
  const { email, name: nameInAddress } = readAddress(textIn(cells, fields.email));
  const name = joinName(...NAME_FIELDS.map((field) => textIn(cells, fields[field])));
  return { email, name: checkName(name || nameInAddress, email) };
}

function readRole(cells, fields) {
  const text = textIn(cells, fields.role);
  if (!text) {
    const positions = (fields.position ?? []).map(({ index }) => roleNamed(cells[index] ?? ''));
    return positions.find(Boolean) ?? 'member';
  }
  const role = roleNamed(text);
  if (!role) throw new LineProblem(`${quoted(text)} is not a role here. Write member, coach or committee`);
  return role;
}

export function readPerson(cells, fields, dayOf) {
  const born = textIn(cells, fields.dateOfBirth);
  return {
    ...readContact(cells, fields),
    role: readRole(cells, fields),
    child: /^(child|dependant)$/i.test(textIn(cells, fields.role)),
    dateOfBirth: born ? dayOf(born) : null,
  };
}
