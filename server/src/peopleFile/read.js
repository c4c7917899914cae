import { readBirthdays } from './birthdays.js';
import { familiesOf } from './families.js';
import { peopleOn } from './people.js';
import { keepReadable } from './problems.js';
import { readTable } from './table.js';

/** What a club's spreadsheet says, whoever is in the club already. It refuses a file that cannot be read. */
export function readPeopleFile(bytes, { today, dateOrder }) {
  const { columns, rows } = readTable(bytes);
  const dated = columns.used.filter(({ field }) => field === 'dateOfBirth');
  const { dayOf, question } = readBirthdays(
    rows.flatMap(({ cells }) => dated.map(({ index }) => cells[index]).filter(Boolean)),
    { headings: dated.map(({ heading }) => heading), today, chosenOrder: dateOrder },
  );

  const problems = [];
  const people = keepReadable(rows, problems, (row) => peopleOn(row, columns, { dayOf, today }));
  const families = familiesOf(people, problems);
  return { families, problems, dateQuestion: question, unusedColumns: columns.unused };
}
