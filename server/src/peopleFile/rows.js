// From a file's bytes to its rows, each with the line on which it starts.
import Papa from 'papaparse';
import { unguarded } from '../csv.js';
import { invalid } from '../refusals.js';

export const SEPARATORS = [',', ';', '\t', '|'];

// The joiners U+200C and U+200D are missing on purpose: they are part of how some names are spelt.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const notUtf8 = () =>
  invalid({
    file: 'This file is not UTF-8 text. In your spreadsheet, choose Save As or Download, then “CSV UTF-8”',
  });

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

// Mail programs copy an address as "Name" <address>, where a quoted cell would have to end at the mark.
const quoteAddresses = (text) => text.replace(/"([^"\n]{1,120})" (<[^\s"<>]{1,254}>)/g, '"$1 $2"');

export function textOf(bytes) {
  if (bytes.includes(0)) throw notUtf8();
  // Papa would drop a second byte-order mark itself, and its positions would then be one out.
  return quoteAddresses(decode(bytes).replaceAll('\ufeff', '').replace(/\r\n?/g, '\n'));
}

const tidy = (cell) => cell && unguarded(cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize());

// Papa takes a quotation mark for text unless it comes first in its cell.
const closeUpQuotes = (text, separator) =>
  text.replace(new RegExp(`(^|[${separator}])[ \u00a0]+"(?!")`, 'gm'), '$1"');

function countBreaks(text, from, to) {
  let count = 0;
  for (let at = from; at < to; at += 1) if (text[at] === '\n') count += 1;
  return count;
}

/** The first `most` rows that hold anything, as `{ line, lastLine, cells, misquoted }`. */
export function rowsOf(wholeText, separator, most) {
  const text = closeUpQuotes(wholeText, separator).trimEnd();
  const rows = [];
  let [line, from] = [1, 0];
  Papa.parse(text, {
    delimiter: separator,
    newline: '\n',
    // Its fast mode splits the whole text into lines before it gives the first.
    fastMode: false,
    step({ data, errors, meta: { cursor } }, parser) {
      const cells = data.map(tidy);
      const lastLine = line + countBreaks(text, from, cursor - 1);
      if (cells.some(Boolean)) rows.push({ line, lastLine, cells, misquoted: errors.length > 0 });
      [line, from] = [lastLine + 1, cursor];
      if (rows.length === most) parser.abort();
    },
  });
  return rows;
}
