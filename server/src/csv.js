import Papa from 'papaparse';

// Without it, Excel reads the file in a Windows code page and mangles accents.
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run as a formula gets a ' before it. A negative number is only a number.
// So does one that has its own ' already, so that an import can always take one off.
const FORMULA = /^'*(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** A cell as it was before it was written. */
export const unguarded = (cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

const linesOf = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/**
 * A CSV file for a spreadsheet, made a page at a time. `columns` maps each heading to `(row) => cell`.
 * `pageAfter(after)` gives `{ items, next }`, and opens its own transaction, so a slow download holds none.
 */
export async function* csvOfPages(columns, pageAfter) {
  const cellsOf = (row) => Object.values(columns).map((cellOf) => cellOf(row));
  yield BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
  let after;
  do {
    const { items, next } = await pageAfter(after);
    if (items.length > 0) yield linesOf(items.map(cellsOf));
    after = next;
  } while (after);
}
