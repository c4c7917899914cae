import { COMMITTEE } from '../../support/matrix.js';
import { newAddress } from '../../support/people.js';

const importing = (path) => ({
  route: 'POST /members/import',
  allowed: COMMITTEE,
  can: 'member.manage',
  ask: () => ({ path, body: `Name,E-mail\nJo Patel,${newAddress()}\n` }),
});

export default [
  importing('/members/import'),
  importing('/members/import?preview=1'),
  { route: 'GET /members/export', allowed: COMMITTEE, can: 'member.details' },
];
