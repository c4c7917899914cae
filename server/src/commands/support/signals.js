import { constants } from 'node:os';

const KILLED_BY_SIGNAL = 128;
let onSignal = (signal) => process.exit(KILLED_BY_SIGNAL + constants.signals[signal]);

/** Unlike Node's default, this lets 'exit' listeners tidy up. */
export function exitOnSignals() {
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => onSignal(signal));
}

/** From now on a signal only resolves this promise. Under npm, one Ctrl+C arrives twice. */
export function nextSignal() {
  return new Promise((resolve) => {
    onSignal = resolve;
  });
}
