export const jsonLine = (value) => `${JSON.stringify(value)}\n`;

/** The finished lines of a stream. Node's readline also breaks at U+2028, which JSON leaves unescaped. */
export async function* linesOf(stream) {
  let unfinished = '';
  for await (const text of stream.setEncoding('utf8')) {
    const lines = text.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop();
    yield* lines;
  }
}
