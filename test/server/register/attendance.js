import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { book, editSession } from '../../support/bookings.js';
import { addSession } from '../../support/people.js';
import { markAll, sendMarks, setUpRegister } from '../../support/registers.js';

const JULY = 'from=2090-07-01&to=2090-07-31';

export default function attendance(server) {
  /** London is an hour ahead of UTC in July, so "First" is in the month and "August" is not. */
  async function aMonthOfRegisters() {
    const { club, parent, children, sister } = await setUpRegister(server);
    const committee = club.founder;
    const [ada, ben, cy] = children;
    const add = (title, startsAt) => addSession(club, { title, startsAt });
    const first = await add('First', '2090-06-30T23:00:00Z');
    const last = await add('=Last, "wet"', '2090-07-31T22:30:00Z');
    const calledOff = await add('Called off', '2090-07-10T10:00:00Z');
    await add('Not taken yet', '2090-07-11T10:00:00Z');

    await book(parent, first, cy);
    await markAll(committee, first, [ada, ben], 'absent', server.clock.after({ minutes: -1 }));
    await markAll(committee, first, [ada], 'late');
    await sendMarks(committee, last, [
      [ada, 'present'],
      [sister, 'present'],
    ]);
    await markAll(committee, await add('August', '2090-07-31T23:00:00Z'), children, 'present');
    await markAll(committee, calledOff, children, 'present');
    await editSession(committee, calledOff, { status: 'cancelled' });
    return { club, committee, ada };
  }

  test("it is counted by session and by person over the club's own days, with only the marks that stand", async () => {
    const { committee, ada } = await aMonthOfRegisters();
    const read = async (path, fields) =>
      (await committee.list(`/attendance/${path}?${JULY}&limit=1`)).map((row) =>
        fields.map((field) => row[field]).join(' '),
      );

    const tally = ['present', 'late', 'absent'];
    assert.deepEqual(await read('sessions', ['title', ...tally, 'unmarked']), [
      '=Last, "wet" 2 0 0 0',
      'First 0 1 1 1',
    ]);
    assert.deepEqual(await read('people', ['name', ...tally]), [
      'Ada 1 1 0',
      'Ben 0 0 1',
      'Zoë Møller 1 0 0',
    ]);
    assert.deepEqual(await read(`people/${ada.id}`, ['title', 'mark']), [
      '=Last, "wet" present',
      'First late',
    ]);
  });

  test('the export has a row for each person at each session, and no cell is a formula', async () => {
    const { committee } = await aMonthOfRegisters();
    const { headers, body } = await committee.send('GET', `/attendance/export?${JULY}`);
    assert.match(headers.get('Content-Disposition'), /attendance-2090-07-01-to-2090-07-31\.csv/);

    const { data } = Papa.parse(body, { header: true, skipEmptyLines: true });
    assert.deepEqual(
      data.map((row) =>
        ['Date', 'Start', 'Session', 'Name', 'Mark', 'Walk-in', 'Marked by']
          .map((cell) => row[cell])
          .join('|'),
      ),
      [
        '2090-07-01|00:00|First|Ada|Late|Yes|Sam Okafor',
        '2090-07-01|00:00|First|Ben|Absent|Yes|Sam Okafor',
        '2090-07-01|00:00|First|Cy|Not marked|No|',
        `2090-07-31|23:30|'=Last, "wet"|Ada|Present|Yes|Sam Okafor`,
        `2090-07-31|23:30|'=Last, "wet"|Zoë Møller|Present|Yes|Sam Okafor`,
      ],
    );
  });

  test('an export of a year of sessions misses none and repeats none', async () => {
    const { club, parent } = await setUpRegister(server);
    const weekly = await addSession(club, { startsAt: '2090-01-01T10:00:00Z', repeatUntil: '2090-12-31' });
    const { items } = await parent.post(`/sessions/${weekly.id}/group-bookings`, {
      personRefs: [parent.id],
      restOfRepeat: true,
    });
    for (const { sessionId } of items) await markAll(club.founder, { id: sessionId }, [parent], 'present');

    const csv = await club.founder.get('/attendance/export?from=2090-01-01&to=2090-12-31');
    assert.equal(items.length, 53);
    assert.deepEqual(
      csv.match(/2090-\d\d-\d\d/g),
      items.map(({ startsAt }) => startsAt.slice(0, 10)),
    );
  });

  test('a range that runs backwards, or is missing, is refused at its field', async () => {
    const { club } = await setUpRegister(server);
    await assert.rejects(club.founder.get('/attendance/people?from=2090-07-02&to=2090-07-01'), {
      fields: { to: 'This is before the first day' },
    });
    await assert.rejects(club.founder.get('/attendance/export'), { status: 400 });
  });
}
