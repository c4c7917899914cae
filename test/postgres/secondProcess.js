import { after } from 'node:test';
import { startServerProcess } from '../support/serverProcess.js';

/** Another server process on the same database. Both stop when the file's tests end. */
export async function startSecondProcess(server) {
  const second = await startServerProcess(server.env);
  after(() => second.stop().then(server.stop));
  return second;
}
