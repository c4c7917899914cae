import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRead } from './checks.js';

const CLEAN = `Name,E-mail,Role,Date of birth
Siobhán O'Neill,siobhan@example.org,committee,1980-03-25
Zoë Müller,zoe@example.org,coach,
Ann Lee,ann@example.org,,1991-11-02
`;
const PEOPLE = [
  "Siobhán O'Neill, siobhan@example.org, committee, 1980-03-25",
  'Zoë Müller, zoe@example.org, coach',
  'Ann Lee, ann@example.org, member, 1991-11-02',
];

const eachCell = (change) => CLEAN.replace(/[^,\n]+/g, change);
const eachLine = (change) => CLEAN.replace(/.+/g, change);

const SAVED = {
  'nothing unusual': CLEAN,
  semicolons: CLEAN.replaceAll(',', ';'),
  tabs: CLEAN.replaceAll(',', '\t'),
  bars: CLEAN.replaceAll(',', ' | '),
  'a byte-order mark before a quoted heading': `\ufeff${eachCell('"$&"')}`,
  'a sep= line': `sep=;\r\n${CLEAN.replaceAll(',', ';')}`,
  'Windows line endings': CLEAN.replaceAll('\n', '\r\n'),
  'old Mac line endings': CLEAN.replaceAll('\n', '\r'),
  'mixed line endings, and none at the end': CLEAN.replace('\n', '\r\n').trim(),
  'empty rows': `\n,,,\n${eachLine('$&\n\n, ,,')}`,
  'empty columns': eachLine((line) => `,${line.replace(',', ',,')},,`),
  'a title': `Members\nRiverside Juniors, 2026; all squads\nAsk sam@example.org\n\n${CLEAN}`,
  'a total and a note': `${CLEAN}Total,3,,\n,,,120.50\n3 members\nExported on 4 May\n`,
  'the headings again on each page': CLEAN.replace('Ann', 'Name,E-mail,Role,Date of birth\nAnn'),
  'stray and non-breaking spaces': eachCell((cell) => ` ${cell.replace(' ', ' \u00a0')}\u00a0\u200b`),
  'spaces around quoted cells': eachCell(' "$&" '),
  'line breaks inside cells': eachLine('$&,"one,\r\ntwo"').replace('Ann Lee', '"Ann\nLee"'),
  capitals: CLEAN.replace(/^.*|,.*/g, (text) => text.toUpperCase()),
  'accents as separate marks': CLEAN.normalize('NFD'),
  'full-width letters': CLEAN.replace('coach', 'ｃｏａｃｈ').replace('ann@', 'ａｎｎ＠'),
  'a row twice': `${CLEAN}ann lee,ANN@example.org,Player,1991-11-02`,
};

const rows = (count) =>
  `Name,E-mail\n${Array.from({ length: count }, (_, at) => `Person ${at},p${at}@example.org\n`).join('')}`;

export default function files(read) {
  for (const [how, file] of Object.entries(SAVED)) {
    test(`a file with ${how} gives the same people`, async () => assertRead(await read(file), PEOPLE));
  }

  test("a problem has the file's own line number, whatever comes before it", async () => {
    const file =
      'sep=;\nSquad\n\nName;E-mail;Notes\nAnn;ann@example.org;"one\ntwo"\n\nBo;bo.example.org;\nSum;;paid';
    for (const ending of ['\n', '\r\n', '\r']) {
      assertRead(
        await read(`\ufeff${file.replaceAll('\n', ending)}`),
        ['Ann, ann@example.org, member'],
        [/^8: “bo.example.org” is not an e-mail address/, /^9: “Sum” has no e-mail address/],
      );
    }
  });

  test('a row that is out of shape is reported, and never read as someone else', async () => {
    const file =
      'al@example.org,Al\nE-mail,Name\njo@example.org,Smith, Jo\nbo@example.org,"Ek, Bo"\ncy@example.org,"Cy\ndi@example.org,Di\n';
    assertRead(
      await read(file),
      ['Ek, Bo, bo@example.org, member'],
      [/^1: .*above the column headings/, /^3: .*more cells/, /^5: .*quotation mark.*lines 5 to 6/],
    );
  });

  test('text that is not UTF-8 is refused with how to save it, and a garbled name is reported', async () => {
    const saved = [
      [CLEAN, 'latin1'],
      [`\ufeff${CLEAN}`, 'utf16le'],
      [rows(1), 'utf16le'],
      ['PK\x03\x04\x14\0', 'latin1'],
    ];
    for (const [text, encoding] of saved) {
      await assert.rejects(read(Buffer.from(text, encoding)), { status: 400, message: /Save As.*CSV UTF-8/ });
    }
    const file =
      'Name,E-mail\nZoÃ«,a@example.org\nZo\ufffd,b@example.org\n#REF!,c@example.org\n\x1b[1mDi,d@example.org';
    assertRead(await read(file), [], Array(4).fill(/garbled/));
  });

  test('a file that cannot be read at all is refused with the cause', async () => {
    const causes = [
      [' \n', /empty/],
      ['Name,E-mail\n', /nobody under the headings/],
      ['Squad\nName,Phone\nAnn,01632', /line 2 have no E-mail column/],
      ['Ann,Lee,ann@example.org,01/02/2020', /No column headings/],
      [`${CLEAN}Parent,E-mail,Name\nBo,bo@example.org,Cy`, /Line 5 starts a second table/],
    ];
    for (const [file, message] of causes) await assert.rejects(read(file), { status: 400, message });
  });

  test('5,000 rows are read, and one more, or more than 2 MB, is refused', async () => {
    assert.equal(
      (await read(`Everyone\n${rows(5000)}Total,5000\n${',\n'.repeat(9000)}`)).people.length,
      5000,
    );
    await assert.rejects(read(rows(5001)), { status: 413, message: /5,000 rows/ });
    await assert.rejects(read(rows(40_000)), { status: 413, message: /5,000 rows/ });
    await assert.rejects(read(CLEAN.padEnd(2 ** 21 + 1)), { status: 413, message: /2 MB/ });
  });

  test('whatever is done to a file, the answer is a report or a refusal', async () => {
    const slip = fc.tuple(
      fc.nat(CLEAN.length),
      fc.nat(12),
      fc.constantFrom(...'",;\t\n\r@<(=😀', '', 'Child ', 'Parent '),
    );
    const damage = (text, [at, lost, put]) => text.slice(0, at) + put + text.slice(at + lost);
    const holds = (slips) =>
      read(slips.reduce(damage, CLEAN)).then(
        ({ people, problems }) => people.length + problems.length > 0,
        ({ status }) => status === 400,
      );
    await fc.assert(fc.asyncProperty(fc.array(slip, { maxLength: 6 }), holds));
  });
}
