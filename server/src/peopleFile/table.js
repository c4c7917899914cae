// Finds the table in a file: its separator, its headings, and the rows that are about people.
import { LIMITS } from '#rules/limits.js';
import { invalid, tooLarge } from '../refusals.js';
import { readHeadings } from './headings.js';
import { roleNamed } from './roles.js';
import { rowsOf, SEPARATORS, textOf } from './rows.js';

// The headings are looked for in this much of the file.
const TOP = { rows: 50, characters: 100_000 };
// Room for titles, totals and headings that come again on each page.
const MOST_ROWS_READ = LIMITS.importRows + 1000;

const FIGURE = /^[^\p{L}]*$/u;
const REMARK = new RegExp(
  [
    /^(grand |sub-? ?)?totals?\b/,
    /^(count|sum|average|notes?|source)(:|$)/,
    /^(exported|generated|printed|created|(last )?updated|end of|number of|page \d+)\b/,
    /^\(?\d+ (members?|people|players?|rows?|records?)\b/,
    /^# /,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);

const isAddress = (cell) => cell.includes('@');
const looksLikeName = (cell) => !/[\d@]/.test(cell) && !roleNamed(cell);
const refuse = (file) => invalid({ file });

const tooManyRows = () =>
  tooLarge(
    `An import can hold up to ${LIMITS.importRows.toLocaleString('en-GB')} rows. Split this one into parts`,
  );

/** Of every way to split the top of the file, the row that gives the most known headings. */
function findHeadings(tops) {
  const candidates = tops.flatMap(({ separator, rows }) =>
    rows
      .filter(({ cells }) => !cells.some(isAddress))
      .map((row) => ({ separator, ...row, columns: readHeadings(row.cells) })),
  );
  const worth = ({ columns }) => columns.used.length + (columns.hasEmail ? columns.width : 0);
  return candidates.filter(worth).sort((one, other) => worth(other) - worth(one))[0];
}

/** Rows with no headings are plain only when they hold an address, and at most a name beside it. */
function supplyHeadings(tops) {
  const widthOf = ({ rows }) => rows[0]?.cells.length ?? 0;
  const [{ separator, rows }] = tops.toSorted((one, other) => widthOf(other) - widthOf(one));
  const cells = rows[0]?.cells ?? [];
  const others = cells.filter((cell) => cell && !isAddress(cell));
  if (cells.filter(isAddress).length !== 1 || others.length > 1 || !others.every(looksLikeName))
    return undefined;
  const headings = cells.map((cell) => cell && (isAddress(cell) ? 'E-mail' : 'Name'));
  return { separator, line: 0, cells: headings, columns: readHeadings(headings) };
}

function headingsIn(text) {
  const top = text.slice(0, TOP.characters);
  const tops = SEPARATORS.map((separator) => ({ separator, rows: rowsOf(top, separator, TOP.rows) }));
  const found = findHeadings(tops) ?? supplyHeadings(tops);
  if (!found)
    throw refuse('No column headings were found. Start with a row of them, such as Name and E-mail');
  if (!found.columns.hasEmail) {
    throw refuse(
      `The headings on line ${found.line} have no E-mail column, and each invitation needs an address`,
    );
  }
  return found;
}

function isRemark(cells) {
  const worded = cells.filter((cell) => !FIGURE.test(cell));
  return worded.every((cell) => REMARK.test(cell)) || /^totals?$|:$/i.test(worded[0]);
}

function isAboutSomeone({ line, cells }, headings) {
  if (cells.some(isAddress)) return true;
  if (cells.every((cell, index) => cell.toLowerCase() === (headings.cells[index] ?? '').toLowerCase())) {
    return false;
  }
  if (cells.some((cell) => /^e-?mail( address)?$/i.test(cell)) && readHeadings(cells).used.length > 1) {
    throw refuse(`Line ${line} starts a second table with other headings. Import each table by itself`);
  }
  return !isRemark(cells);
}

// Sorting a sheet with its headings leaves them among the people.
const isSortedAbove = ({ cells }, { columns }) =>
  cells.filter(Boolean).length > 1 &&
  columns.used.some(({ field, index }) => field === 'email' && /^[^\s@]+@\S+$/.test(cells[index] ?? '')) &&
  !cells.some((cell) => cell.endsWith(':') || REMARK.test(cell));

/** Gives `{ columns, rows }`, or refuses a file that cannot be read at all. */
export function readTable(bytes) {
  const text = textOf(bytes);
  if (!text.trim()) throw refuse('This file is empty');
  const headings = headingsIn(text);
  const all = rowsOf(text, headings.separator, MOST_ROWS_READ);
  if (all.length === MOST_ROWS_READ) throw tooManyRows();
  const rows = all
    .map((row) => ({ ...row, above: row.line <= headings.line }))
    .filter((row) => (row.above ? isSortedAbove(row, headings) : isAboutSomeone(row, headings)));
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  if (rows.length === 0) throw refuse(`There is nobody under the headings on line ${headings.line}`);
  return { columns: headings.columns, rows };
}
