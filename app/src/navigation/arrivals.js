import { readInTab, writeInTab } from '../utils/browserTabs';
import { launchAddress, onLink } from '../utils/links';
import { createListeners } from '../utils/listeners';
import { storageKey } from '../utils/storage';
import { opensIn, targetAt } from './addresses';

const WAITING = storageKey('waitingLink');

/** Addresses that arrive from outside. One that needs an account waits through sign-in, and any reload. */
export function createArrivals() {
  const { subscribe, tell } = createListeners();
  let waiting = readInTab(WAITING);
  let passing = null;
  // The app opens a link before the server has said whether the stored sign-in is still good.
  let openedOnTrust = null;
  let started = false;

  function keepWaiting(address) {
    waiting = address;
    writeInTab(WAITING, address);
  }

  function arrive(address) {
    const target = targetAt(address);
    if (target.place === 'anywhere' || !opensIn('account', target)) passing = target;
    else if (target.name !== 'Start') keepWaiting(address);
    started = true;
    tell();
  }

  return {
    subscribe,
    hasStarted: () => started,

    start() {
      launchAddress().then(arrive);
      return onLink(arrive);
    },

    /** The target that a stage should open, if there is one. */
    nextFor(stage) {
      if (stage === 'account' && waiting) return targetAt(waiting);
      return passing && opensIn(stage, passing) ? passing : null;
    },

    markOpened(stage) {
      passing = null;
      if (stage !== 'account') return;
      openedOnTrust = waiting;
      keepWaiting(null);
    },

    signInHeld() {
      openedOnTrust = null;
    },

    signInExpired() {
      if (openedOnTrust) arrive(openedOnTrust);
    },
  };
}
