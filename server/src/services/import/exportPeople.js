import { ROLE_NAMES } from '#rules/permissions.js';
import { csvOfPages } from '../../csv.js';
import { listInvitations, listRoll } from '../../repositories/roll.js';

const COLUMNS = {
  Name: ({ name }) => name,
  'E-mail': ({ child, email }) => (child ? null : email),
  Role: ({ role }) => ROLE_NAMES[role],
  'Date of birth': ({ dateOfBirth }) => dateOfBirth,
  "Parent's name": ({ guardianName }) => guardianName,
  "Parent's e-mail": ({ child, email }) => (child ? email : null),
  Status: ({ status }) => (status === 'active' ? 'In the club' : 'Invited'),
};

function peopleInvitedBy({ children, ...adult }) {
  const { email, name: guardianName } = adult;
  return [adult, ...children.map((each) => ({ ...each, child: true, role: 'member', email, guardianName }))];
}

export async function exportPeople(call) {
  const here = (await listRoll(call)).filter(({ status }) => status === 'active');
  const addressesHere = new Set(here.map(({ email }) => email));
  const invited = (await listInvitations(call))
    .filter(({ open }) => open)
    .flatMap(peopleInvitedBy)
    // Someone in the club may have an invitation for a child.
    .filter(({ child, email }) => child || !addressesHere.has(email));
  const everyone = { items: [...here, ...invited], next: null };
  return { filename: 'people.csv', content: csvOfPages(COLUMNS, () => everyone) };
}
