import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { addDays, formatDay } from '#rules/dates.js';
import { LineProblem, quoted } from './problems.js';

// By the shape of a date's parts: Y is four digits, n is one or two, and M is a word.
// Where there are two patterns, the first has the day first.
const PATTERNS = {
  Ynn: ['yyyy M d'],
  YMn: ['yyyy MMMM d'],
  nMY: ['d MMMM yyyy'],
  nMn: ['d MMMM yy'],
  MnY: ['MMMM d yyyy'],
  Mnn: ['MMMM d yy'],
  nnY: ['d M yyyy', 'M d yyyy'],
  nnn: ['d M yy', 'M d yy'],
};

// Any time in UTC but midnight may have been moved there from the day before or after, so it stays unread.
const TIME = /[t ](00:00[:.0]* ?(z|utc)|\d\d?:\d\d[:.\d]*( ?[ap]m| ?[+-]\d\d(:?\d\d)?)?)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const LONGEST_DATE = 60;
// A cell that has lost its format shows the number of days since this one.
const SPREADSHEET_EPOCH = '1899-12-30';

const partsOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|the)\b/g, '')
    .replace(/sept\b/, 'sep')
    .match(/\d+|[^\d\s,./'’\p{Pd}]+/gu) ?? [];

function shapeOf(part) {
  if (/^\d{4}$/.test(part)) return 'Y';
  if (/^\d\d?$/.test(part)) return 'n';
  return /^[a-z]{3,}$/.test(part) ? 'M' : '?';
}

/** The day that a text means with the day first, and with the month first. Either may be missing. */
function readingsOf(text, today) {
  if (text.length > LONGEST_DATE) return {};
  const parts = partsOf(/^\d{5}(\.0+)?$/.test(text) ? addDays(SPREADSHEET_EPOCH, Number(text)) : text);
  // date-fns puts a two-digit year up to 49 years after this date, and nobody is born in a year to come.
  const reference = new Date(Number(today.slice(0, 4)) - 49, 0);
  const days = (PATTERNS[parts.map(shapeOf).join('')] ?? [])
    .map((pattern) => parse(parts.join(' '), pattern, reference))
    .map((date) => (isValid(date) ? lightFormat(date, 'yyyy-MM-dd') : undefined));
  return { dayFirst: days[0], monthFirst: days.at(-1) };
}

/** The order that the file itself shows, by a date such as 25/12/2015 or a heading with "dd/mm". */
function orderShown(readings, headings) {
  const shows = (order, other, pattern) =>
    readings.some((reading) => reading[order] && !reading[other]) ||
    headings.some((heading) => pattern.test(heading));
  const dayFirst = shows('dayFirst', 'monthFirst', /dd\W?mm\W?yy/i);
  const monthFirst = shows('monthFirst', 'dayFirst', /mm\W?dd\W?yy/i);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/**
 * Weighs all of a file's dates together. Gives `dayOf(text)` for any of them and, where the file does not
 * show whether the day or the month comes first, a `question`, which `chosenOrder` answers.
 */
export function readBirthdays(texts, { headings, today, chosenOrder }) {
  const readings = new Map([...new Set(texts)].map((text) => [text, { text, ...readingsOf(text, today) }]));
  const isAmbiguous = ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst;
  const shown = orderShown([...readings.values()], headings);
  const order = chosenOrder ?? shown;

  function dayOf(text) {
    const reading = readings.get(text);
    const { dayFirst, monthFirst } = reading;
    if (isAmbiguous(reading) && !order) {
      throw new LineProblem(
        `The date ${quoted(text)} could be ${formatDay(dayFirst)} or ${formatDay(monthFirst)}. Say whether the day or the month comes first`,
      );
    }
    const day = reading[order] ?? dayFirst ?? monthFirst;
    if (!day || day < '1900') {
      throw new LineProblem(`${quoted(text)} is not a date of birth. Write it like 14 May 2017`);
    }
    if (day > today) throw new LineProblem(`The date of birth ${quoted(text)} is in the future`);
    return day;
  }

  return { dayOf, question: (!shown && [...readings.values()].find(isAmbiguous)) || null };
}
