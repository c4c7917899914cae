import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { jsonLine, linesOf } from '../../backup/lines.js';
import { OperatorError, redactedError } from '../../db/errors.js';

// Only one process can open the embedded database, so a command hands its job to the server that has it.
// The server listens on loopback, for callers who can read the key that it leaves in the data folder.
// A socket file would do, but Windows has none, and elsewhere its path may not pass about 100 bytes.

const HOST = '127.0.0.1';
const keyFile = (dataDir) => join(dataDir, 'handover.json');

function sameKey(given = '', key) {
  return Buffer.byteLength(given) === key.length && timingSafeEqual(Buffer.from(given), Buffer.from(key));
}

/** Gives `send(frame)`, which waits while the caller is slow to read and fails once the caller has gone. */
function senderTo(response) {
  const gone = new AbortController();
  response.once('close', () => gone.abort());
  return async (frame) => {
    if (!response.write(jsonLine(frame))) await once(response, 'drain', { signal: gone.signal });
  };
}

async function answer(incoming, response, commands, context) {
  const send = senderTo(response);
  try {
    const { name, input } = await json(incoming);
    const job = commands.find((command) => command.name === name)?.job;
    if (!job) throw new OperatorError(`The running server is too old for "${name}". Restart it first.`);
    const result = await job({ ...context, emit: (record) => send({ record }) }, input);
    context.log.info({ command: name }, 'ran a command');
    response.end(jsonLine({ done: true, result }));
  } catch (error) {
    const redacted = redactedError(error);
    if (!(error instanceof OperatorError)) context.log.error({ error: redacted }, 'a command failed');
    response.end(jsonLine({ failure: redacted.message }));
  }
}

/** Runs the jobs of `commands` for whoever can read the data folder. Gives the function that stops it. */
export async function acceptJobs(commands, context) {
  const key = randomBytes(32).toString('hex');
  const file = keyFile(context.settings.dataDir);
  const server = createServer((incoming, response) => {
    if (sameKey(incoming.headers.authorization, key)) answer(incoming, response, commands, context);
    else response.writeHead(403, { connection: 'close' }).end();
  });
  await once(server.listen(0, HOST), 'listening');
  await rm(file, { force: true });
  await writeFile(file, jsonLine({ port: server.address().port, key }), { mode: 0o600 });

  return async () => {
    await rm(file, { force: true });
    server.close().closeAllConnections();
  };
}

async function* framesFrom(dataDir, body) {
  try {
    const { port, key } = JSON.parse(await readFile(keyFile(dataDir), 'utf8'));
    const call = request({ host: HOST, port, method: 'POST', headers: { authorization: key }, agent: false });
    const [response] = await once(call.end(jsonLine(body)), 'response');
    // The response reports a later break itself.
    call.on('error', () => {});
    for await (const line of linesOf(response)) yield JSON.parse(line);
  } catch {
    // However the conversation failed, handOver finds that the job was not done.
  }
}

/** Has the server that holds `dataDir` run the job of the command `name`, and gives the job's result. */
export async function handOver(dataDir, { name, input, emit }) {
  for await (const frame of framesFrom(dataDir, { name, input })) {
    if (frame.done) return frame.result;
    if ('failure' in frame) throw new OperatorError(frame.failure);
    await emit(frame.record);
  }
  throw new OperatorError(
    `The Hatstand using ${dataDir} did not finish the job. It may be starting or stopping: try again.`,
  );
}
