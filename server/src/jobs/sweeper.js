import { redactedError } from '../db/errors.js';
import { loadFolder } from '../loadFolder.js';

const EVERY_MS = 10_000;

// One run at a time. Asked again during a run, it runs once more afterwards, to see what came meanwhile.
function withoutOverlap(task) {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (!waiting) {
      waiting = true;
      last = last.then(() => {
        waiting = false;
        return task();
      });
    }
    return last;
  };
}

/**
 * Runs each module of sweeps/ now, every ten seconds, and whenever it is woken. A sweep is
 * `async (system, stopping)`; a long one returns early once the `stopping` signal has aborted.
 */
export async function startSweeps(system) {
  const stopping = new AbortController();
  const guarded = (name, sweep) => async () => {
    try {
      if (!stopping.signal.aborted) await sweep(system, stopping.signal);
    } catch (error) {
      system.log.error({ sweep: name, error: redactedError(error) }, 'a sweep failed');
    }
  };

  const sweeps = Object.entries(await loadFolder('jobs/sweeps'));
  const runners = new Map(sweeps.map(([name, sweep]) => [name, withoutOverlap(guarded(name, sweep))]));
  const runAll = () => Promise.all([...runners.values()].map((run) => run()));

  runAll();
  const timer = setInterval(runAll, EVERY_MS);

  return {
    runAll,
    run: (name) => runners.get(name)(),
    stop() {
      clearInterval(timer);
      stopping.abort();
      return runAll();
    },
  };
}
