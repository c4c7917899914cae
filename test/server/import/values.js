import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRead } from './checks.js';

const column = (heading, cells) =>
  [`Name,E-mail,"${heading}"`, ...cells.map((cell, at) => `Jo,p${at}@example.org,"${cell}"`)].join('\n');
const ending = (endings) => endings.map((end, at) => `Jo, p${at}@example.org, ${end}`);
const born = (...days) => ending(days.map((day) => `member, ${day}`));

export default function values(read) {
  test('a date of birth is read in each of its usual spellings', async () => {
    const spellings =
      `1987-09-23|1987/9/23|19870923|23/09/1987|23.9.87|23-09-1987|9/23/1987|23-Sep-87|23 Sept 1987
      |23rd of September 1987|September 23, 1987|Wed, 23 SEP 1987|23Sep1987|1987-09-23T00:00:00.000Z
      |9/23/1987 12:00:00 AM|23/09/1987 00:00|32043`.split(/\s*\|/);
    assertRead(await read(column('DOB', spellings)), born(...spellings.map(() => '1987-09-23')));
    assertRead(await read(column('DOB', ['1st August 48'])), born('1948-08-01'));
  });

  test('where day and month could be either way round it asks, and follows the answer', async () => {
    const file = column('DOB', ['05/05/1990', '03/04/1990']);
    const asked = await read(file);
    assertRead(asked, born('1990-05-05'), [/^3: .*“03\/04\/1990” could be 3 Apr 1990 or 4 Mar 1990/]);
    assert.deepEqual(asked.dateQuestion, {
      text: '03/04/1990',
      dayFirst: '1990-04-03',
      monthFirst: '1990-03-04',
    });
    assertRead(await read(file, '&dateOrder=dayFirst'), born('1990-05-05', '1990-04-03'));
    assertRead(await read(file, '&dateOrder=monthFirst'), born('1990-05-05', '1990-03-04'));
  });

  test('another date or the heading settles the order, unless they disagree', async () => {
    assertRead(await read(column('DOB', ['3/4/1990', '25/4/1990'])), born('1990-04-03', '1990-04-25'));
    assertRead(await read(column('DOB', ['3/4/1990', '4/25/1990'])), born('1990-03-04', '1990-04-25'));
    assertRead(await read(column('DOB (mm/dd/yyyy)', ['3/4/1990'])), born('1990-03-04'));
    const mixed = await read(column('DOB', ['25/4/1990', '4/25/1990', '3/4/1990']));
    assertRead(mixed, born('1990-04-25', '1990-04-25'), [/^4: .*could be/]);
  });

  test('what is not a whole, real and past date is reported', async () => {
    const bad = [
      '31/02/1990',
      '1990',
      'May 1990',
      'May-90',
      '12',
      '1850-01-01',
      '1990-06-03T23:00:00Z',
      'soon',
    ];
    const patterns = [...bad.map(() => /is not a date of birth/), /in the future/];
    assertRead(await read(column('DOB', [...bad, '2190-01-01'])), [], patterns);
  });

  test("a club's own words give the role that they plainly mean", async () => {
    const words = {
      member: ['', '-', 'Player', 'Life member', 'Captain', 'Soprano 2', 'Parent/Guardian'],
      coach: ['COACH', 'Asst. coach', 'Player-coach', 'Coach (U10s)', 'Musical Director'],
      committee: ['Committee member', 'Treasurer', 'Hon. Secretary', 'Vice-Chair', 'Coach & treasurer'],
    };
    for (const [role, cells] of Object.entries(words)) {
      assertRead(
        await read(column('Role (member, coach or committee)', cells)),
        ending(cells.map(() => role)),
      );
    }
    assertRead(await read(column('Position', ['Left back', 'Treasurer'])), ending(['member', 'committee']));
  });

  test('a doubtful role is reported, and of two for one person the lower stands', async () => {
    const doubtful = [
      'Admin',
      'Former treasurer',
      'Chair (retired)',
      'Coach?',
      "Coach's son",
      'Non-committee',
    ];
    assertRead(
      await read(column('Role', doubtful)),
      [],
      doubtful.map(() => /is not a role here/),
    );
    const twice = 'Name,E-mail,Role\nJo,p0@example.org,Chair\nJo,p0@example.org,Player';
    assertRead(await read(twice), ending(['member']), [/^2: Line 3 has the same person as a member/]);
  });

  test('an address is read as mail programs copy it, and two in a cell are reported', async () => {
    const file = `E-mail\tName
      Jo <p0@example.org>;
      mailto:p1@example.org\tJo
      Joanne (P2@Example.org)\tJo
      a@example.org; b@example.org\tAl
      cy@example\tCy`;
    assertRead(await read(file), ending(Array(3).fill('member')), [
      /^5: .*more than one/,
      /^6: .*not an e-mail/,
    ]);
  });
}
