import { openDatabase } from './db/database.js';
import { createApp } from './http/app.js';
import { loadDeclarations } from './http/declarations.js';
import { listen } from './http/listen.js';
import { startSweeps } from './jobs/sweeper.js';
import { loadFolder } from './loadFolder.js';
import { createLog } from './log.js';
import { createHub } from './realtime/hub.js';
import { startRelays } from './realtime/relay.js';
import { acceptSockets } from './realtime/sockets.js';
import { demandMailServer } from './settings.js';
import { createSystem } from './system.js';

async function openAdapters(settings, onStop) {
  const adapters = {};
  for (const [name, open] of Object.entries(await loadFolder('adapters'))) {
    adapters[name] = await open(settings);
    onStop(() => adapters[name]?.close?.());
  }
  return adapters;
}

async function start({ settings: given, clock, log }, onStop) {
  const declarations = await loadDeclarations();
  const database = await openDatabase({ ...given, log });
  onStop(database.close);

  const listener = await listen(given);
  onStop(listener.close);
  const settings = { ...given, publicUrl: given.publicUrl ?? listener.url };
  const adapters = await openAdapters(settings, onStop);
  const system = createSystem({ database, settings, log, adapters, clock });

  const sweeps = await startSweeps(system);
  onStop(sweeps.stop);
  const hub = createHub();
  onStop(await startRelays(database, { system, hub, sweeps }));

  listener.serve(createApp(system, declarations, listener.trackHandler));
  // Calls under way finish while everything that they need is still open.
  onStop(listener.close);
  onStop(acceptSockets(listener.server, { system, hub, declarations }));

  log.info({ url: settings.publicUrl, database: database.engine }, 'listening');
  return { url: listener.url, database, system, sweep: sweeps.runAll };
}

/** Starts the whole server. `stop` closes its parts in the opposite order, and `sweep` runs every sweep now. */
export async function startHatstand({ settings, clock, log = createLog(settings) }) {
  demandMailServer(settings);
  const closers = [];
  async function stop() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    return { ...(await start({ settings, clock, log }, (close) => closers.push(close))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
