// A heading says whose the column is (the person's, a parent's or a child's) and what it holds. Every word
// must be accounted for, so that "Team name" and "Emergency contact e-mail" are left alone.
import { roleNamed } from './roles.js';

const words = (list) => new Set(list.trim().split(/\s+/));

const FIELDS = {
  name: words('name names firstlastname firstnamelastname firstnamesurname namesurname forenamesurname'),
  firstName: words('first firstname firstnames forename forenames givenname givennames christianname fname'),
  surname: words('last lastname surname familyname secondname lname'),
  email: words('email emails mail emailaddress emailid nameemail'),
  role: words('role roles rolegroup roleposition positionrole'),
  // Such a column may name an office, but as often holds "Goalkeeper" or "Concession".
  position: words('position committeeposition committeerole office type category'),
  dateOfBirth: words('dob datebirth dateofbirth birthdate birthday born dateborn'),
};

const OWNERS = {
  parent: words('parent parents guardian guardians carer carers'),
  mother: words('mother mothers mum mums mom'),
  father: words('father fathers dad dads'),
  child: words('child childs dependant dependants dependent'),
};

const THE_PERSON = words(`member members player players participant participants person student pupil athlete
  swimmer singer gymnast`);
const PADDING = words(`s your their the of a an and or in at for what is please enter full address addresses
  club membership main primary legal home personal required optional dd mm mmm yy yyyy`);
// A column with one of these words is used only where there is no plainer one.
const SECOND_BEST = words('contact work preferred display');
// Google Forms has called the address that it collects "Username".
const USERNAME = { owner: 'self', field: 'email', secondBest: true };
const SOMEONE_ELSE = /emergency|\bkin\b|doctor|partner|spouse/i;
// "Player or parent e-mail" is the row's own, whoever reads it.
const EITHER =
  /(member|player)(['’]s)? ?(\/|or) ?(parent|child)(\/guardian)?|(parent|child)(['’]s)? ?(\/|or) ?(member|player)/;
const LONGEST_HEADING = 200;
const MOST_IN_A_ROW = 9;
const MOST_COLUMNS = 500;

const wordsOf = (heading) =>
  heading
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(EITHER, 'member')
    .replace(/\b(?:second|2nd|other) (parent|guardian|child)/, '$1 2')
    .replace(/\b(?:first|1st) (parent|guardian|child)/, '$1 1')
    .match(/\p{L}+|\d+/gu) ?? [];

const keyHolding = (table, word) => Object.keys(table).find((key) => table[key].has(word));
const isNumber = (word) => /^\d/.test(word);
const namesSomeone = (word) => THE_PERSON.has(word) || keyHolding(OWNERS, word);

function meaningOfWords(all) {
  if (all.join('') === 'username') return USERNAME;
  const said = all.filter((word) => !PADDING.has(word) && !SECOND_BEST.has(word) && !isNumber(word));
  const what = said.filter((word) => !namesSomeone(word)).join('');
  const isBareName =
    said.length > 0 && !what && !all.some((word) => /^(address|club|contact|full)/.test(word));
  const field = isBareName ? 'name' : keyHolding(FIELDS, what);
  const whose = Object.keys(OWNERS).find((owner) => said.some((word) => OWNERS[owner].has(word)));
  const number = Number(all.find(isNumber) ?? 1);
  if (!field || number > (whose ? MOST_IN_A_ROW : 1)) return undefined;
  return {
    owner: whose ? `${whose} ${number}` : 'self',
    field,
    secondBest: isBareName || all.some((word) => SECOND_BEST.has(word)),
  };
}

function meaningOf(heading) {
  if (heading.length > LONGEST_HEADING || heading.includes('@') || SOMEONE_ELSE.test(heading)) {
    return undefined;
  }
  const [main, aside = ''] = heading.split(/[([]| [-–] /);
  const meaning = meaningOfWords(wordsOf(heading)) ?? { ...meaningOfWords(wordsOf(main)), secondBest: true };
  // "Role (member/coach)" gives a role. "Preferred role" and "Role (last year)" do not.
  const isDoubtfulRole =
    ['role', 'position'].includes(meaning.field) &&
    meaning.secondBest &&
    !roleNamed(aside.replace(' or ', ','));
  return isDoubtfulRole ? undefined : meaning;
}

const isChild = (owner) => owner.startsWith('child');

function byOwner(columns) {
  const owners = {};
  // With no column for a child's name, "Child's date of birth" is about the person in "Name".
  const namesChild = columns.some(({ owner, field }) => isChild(owner) && /name/i.test(field));
  for (const column of columns.toSorted((one, other) => one.secondBest - other.secondBest)) {
    const owner = column.owner === 'child 1' && !namesChild ? 'self' : column.owner;
    const alike = ((owners[owner] ??= {})[column.field] ??= []);
    if (alike.length === 0 || alike[0].secondBest === column.secondBest) alike.push(column);
  }
  for (const fields of Object.values(owners)) {
    if (fields.firstName && fields.name?.[0].secondBest) delete fields.name;
  }
  return owners;
}

/**
 * What a row means as headings. `self`, and each of `parents` and `children`, gives for each field the
 * columns that hold it, as `{ index, heading }`. `used` is all of those.
 */
export function readHeadings(cells) {
  const { self = {}, ...others } = byOwner(
    cells
      .slice(0, MOST_COLUMNS)
      .map((heading, index) => ({ index, heading, ...(heading && meaningOf(heading)) }))
      .filter(({ field }) => field),
  );
  const family = (areChildren) =>
    Object.keys(others)
      .filter((owner) => isChild(owner) === areChildren)
      .map((owner) => others[owner]);
  const used = [self, ...Object.values(others)].flatMap((fields) => Object.values(fields).flat());
  return {
    self,
    parents: family(false),
    children: family(true),
    used,
    unused: cells
      .slice(0, MOST_COLUMNS)
      .filter((cell, at) => cell && !used.some(({ index }) => index === at)),
    width: cells.length,
    hasEmail: used.some(({ field }) => field === 'email'),
  };
}
