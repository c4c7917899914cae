import { after, afterEach, describe } from 'node:test';
import { signUp, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';
import columns from './import/columns.js';
import files from './import/files.js';
import inviting from './import/inviting.js';
import values from './import/values.js';

const server = await startServer();
after(server.stop);

// The files hold dates of birth, and on the real calendar their children would grow up.
const setCalendar = () => server.clock.set('2027-01-07T12:00Z');
setCalendar();
afterEach(setCalendar);

// Previews change nothing, so they share a club.
const { founder } = await startClub(await signUp(server));

const inBrief = ({ name, email, role, dateOfBirth, child }) =>
  [name, email, child ? 'child' : role, dateOfBirth].filter(Boolean).join(', ');

/** A preview, with each person and each problem as a line of text. */
async function read(file, query = '') {
  const report = await founder.post(`/members/import?preview=1${query}`, file);
  const problems = report.problems.map(({ line, message }) => `${line}: ${message}`);
  return { ...report, people: report.people.map(inBrief), problems };
}

describe('files as people save them', () => files(read));
describe('columns and families', () => columns(read));
describe('dates, roles and addresses', () => values(read));
describe('inviting and exporting', () => inviting(server));
