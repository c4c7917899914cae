import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRead } from './checks.js';

const PRIYA = 'Priya Nair, priya@example.org, member';
const TOM = 'Tom Nair, priya@example.org, child, 2015-04-23';
const ASHA = 'Asha Nair, priya@example.org, child, 2017-12-01';
const ANN = 'Ann Lee, ann@example.org, member';

const ONE_FAMILY = {
  "a secretary's sheet": `Surname,Forename,D.O.B.,Name of parent/guardian,Parent’s E-mail Address
    Nair,Tom,23/4/15,Priya Nair,priya@example.org
    Nair,Asha,1/12/17,Priya Nair,PRIYA@example.org`,
  'numbered guardians': `Name,Email,Cell,Date of birth,Guardian 1 name,Guardian 1 email,Guardian 2 name,Guardian 2 email
    Tom Nair,tom@example.org,,2015-04-23,Priya Nair,priya@example.org,Raj Nair,raj@example.org
    Asha Nair,,,2017-12-01,Raj Nair,,Priya Nair,priya@example.org`,
  'a form that parents fill in': `Timestamp,Email Address,What is your name?,Child's full name,Date of birth (DD/MM/YYYY)
    1/2/2026 10:00,priya@example.org,Priya Nair,Tom Nair,23/04/2015
    1/2/2026 10:05,priya@example.org,Priya Nair,Asha Nair,01/12/2017`,
  'a row for each household': `Parent,Email,Child 1,Child 1 DOB,Second child's name,Child 2 DOB,Child 3
    Priya Nair,priya@example.org,Tom Nair,23 Apr 2015,Asha Nair,1 Dec 2017,n/a`,
  'one address column': `playerName,dateOfBirth,parent_name,Contact email
    Tom Nair,2015-04-23,Priya Nair,priya@example.org
    Asha Nair,2017-12-01,,priya@example.org`,
  "the parent's name in their address": `Name,Born,E-mail (parent)
    Tom Nair,2015-04-23,Priya Nair <priya@example.org>
    Asha Nair,2017-12-01,priya@example.org`,
};

export default function columns(read) {
  for (const [layout, file] of Object.entries(ONE_FAMILY)) {
    test(`${layout} gives one parent, two children and one invitation`, async () => {
      const report = await read(file);
      assertRead(report, [PRIYA, TOM, ASHA]);
      assert.equal(report.invitations, 1);
    });
  }

  test('a name and an address are found under their usual headings, or under none', async () => {
    const files = [
      'FIRST_NAME,LAST_NAME,EMAIL_ADDRESS\nAnn,Lee,ann@example.org',
      'Name,Surname,Mail\nAnn,Lee,ann@example.org',
      'Full name *,Family name,Username\nAnn Lee,Lee,ann@example.org',
      'Member,Given name(s),Last name,Email 1,Email 2\nM07,Ann,Lee,ann@example.org,other@example.org',
      'Player,Player/Parent e-mail\nAnn Lee,ann@example.org',
      'ann@example.org\tAnn Lee',
      'Ann Lee <ann@example.org>',
      '"Ann Lee" <ann@example.org>',
    ];
    for (const file of files) assertRead(await read(file), [ANN]);
  });

  test("columns about something or someone else are named as unused, and give nobody's details", async () => {
    const others = [
      'Team name',
      'Emergency contact name',
      'Email (emergency)',
      'Date joined',
      'Job title',
      'Preferred role',
      'Role (last year)',
    ];
    const report = await read(
      `${others},Name,Email\nReds,Bo Ek,bo@example.org,2020-01-01,Secretary,Chair,Coach,Ann Lee,ann@example.org`,
    );
    assertRead(report, [ANN]);
    assert.deepEqual(report.unusedColumns, others);
  });

  test('two columns for one thing must agree', async () => {
    const file =
      'Email Address,Name,Email\nann@example.org,Ann Lee,ANN@example.org\nbo@example.org,Bo,cy@example.org';
    assertRead(await read(file), [ANN], [/^3: .*“Email Address” says “bo@example.org”, but “Email” says/]);
  });

  test("a young child's address is a parent's, and so is one that someone under 18 shares", async () => {
    const born = '2010-01-01';
    const file = `Name,Email,DOB\nTom Nair,priya@example.org,2015-04-23\nJo,priya@example.org,${born}\nBo,bo@example.org,${born}`;
    assertRead(await read(file), [
      TOM,
      `Jo, priya@example.org, child, ${born}`,
      `Bo, bo@example.org, member, ${born}`,
    ]);
  });

  test('a parent with a row of their own keeps its role, and an adult is never their own child', async () => {
    const file = `Name,Email,Role,DOB,Parent name,Parent email
      Tom Nair,,,2015-04-23,Mrs Nair,priya@example.org
      Priya Nair,priya@example.org,Coach,,,
      Ann Lee,ann@example.org,,,Ann Lee,ann@example.org`;
    assertRead(await read(file), [TOM, 'Priya Nair, priya@example.org, coach', ANN]);
  });

  test('adults who share an address, and children with no parent or with a role, are reported', async () => {
    const file = `Name,Email,Role,DOB,Parent name,Parent email
      Ann Lee,ann@example.org,,,,
      Bob Lee,ann@example.org,,,,
      Tom,,,2022-04-23,,
      Asha,asha@example.org,,2022-04-23,Priya,
      Kit,,Coach,,Priya,priya@example.org`;
    const noParent = /needs a parent's e-mail/;
    assertRead(
      await read(file),
      [ANN],
      [/^3: .*same e-mail address as “Ann Lee” on line 2/, noParent, noParent, /cannot be a coach/],
    );
  });

  test('an address takes no more children than an account can hold', async () => {
    const children = Array.from({ length: 51 }, (_, at) => `Child ${at},priya@example.org`);
    const { people, problems } = await read(['Name,Parent email', ...children].join('\n'));
    assert.deepEqual([people.length, problems], [50, ['52: One e-mail address can have up to 50 children']]);
  });
}
