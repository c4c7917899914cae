import { redactedError } from '../db/errors.js';
import { loadFolder } from '../loadFolder.js';
import { SIGNAL_CHANNEL } from '../repositories/signals.js';

/**
 * Hands each signal, from this process or another, to the module of relays/ that it names. A relay is
 * `({ system, hub, sweeps }) => async (data) => …`. Gives the function that stops them.
 */
export async function startRelays(database, parts) {
  const { system, hub } = parts;
  const modules = Object.entries(await loadFolder('realtime/relays'));
  const relays = new Map(modules.map(([name, create]) => [name, create(parts)]));
  const running = new Set();
  let stopped = false;

  async function relay(payload) {
    try {
      const [name, data] = JSON.parse(payload);
      await relays.get(name)(data);
    } catch (error) {
      system.log.error({ error: redactedError(error) }, 'a relay failed');
    }
  }

  function onSignal(payload) {
    if (stopped) return;
    const run = relay(payload).then(() => running.delete(run));
    running.add(run);
  }

  // Signals sent while the database was out of reach are lost, and an app catches up when it reconnects.
  function onResume() {
    for (const connection of hub.byUser.keys().flatMap(hub.byUser.get)) connection.askToReconnect();
  }

  await database.listen(SIGNAL_CHANNEL, onSignal, onResume);
  return () => {
    stopped = true;
    return Promise.all(running);
  };
}
