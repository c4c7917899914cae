import { acceptJobs } from './support/handover.js';
import { nextSignal } from './support/signals.js';

export default {
  name: 'serve',
  summary: 'run the server and the web app (the default)',

  async run({ settings, commands }) {
    // Imported on demand, so that the other commands start quickly.
    const { startHatstand } = await import('../server.js');
    const { database, system, stop } = await startHatstand({ settings });
    const { log } = system;
    const signalled = nextSignal();
    try {
      const context = { database, settings: system.settings, log };
      const stopJobs = database.engine === 'embedded' ? await acceptJobs(commands, context) : undefined;
      log.info({ signal: await signalled }, 'stopping');
      await stopJobs?.();
    } finally {
      await stop();
    }
    log.info('stopped');
  },
};
