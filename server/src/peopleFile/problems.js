const MOST_QUOTED = 60;

/** Why one line is left out. It is no Error, because a file can hold thousands and none needs a stack. */
export class LineProblem {
  constructor(message) {
    this.message = message;
  }
}

/** Part of the file, as a message shows it. */
export const quoted = (text) =>
  `“${text.length > MOST_QUOTED ? `${text.slice(0, MOST_QUOTED).toWellFormed()}…` : text}”`;

/** Like `flatMap`, but an item for which `read` throws a LineProblem goes to `problems` instead. */
export function keepReadable(items, problems, read) {
  return items.flatMap((item) => {
    try {
      return read(item);
    } catch (thrown) {
      if (!(thrown instanceof LineProblem)) throw thrown;
      problems.push({ line: item.line, message: thrown.message });
      return [];
    }
  });
}
