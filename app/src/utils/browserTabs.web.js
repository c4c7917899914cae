import { createTurns } from './turns';

const NAME = 'hatstand.signIn';
const channel = new BroadcastChannel(NAME);

/** Runs work that reads or changes the sign-in cookie, one tab at a time. Plain HTTP has no locks. */
export const inTurn = window.isSecureContext ? (work) => navigator.locks.request(NAME, work) : createTurns();

export const tellOtherTabs = (news) => channel.postMessage(news);

export function onOtherTab(listener) {
  const hear = (event) => listener(event.data);
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
}

/** These values belong to this tab alone, and survive its reloads. */
export const readInTab = (key) => JSON.parse(sessionStorage.getItem(key));

export const writeInTab = (key, value) => sessionStorage.setItem(key, JSON.stringify(value));

export const clearTab = () => sessionStorage.clear();

/** Has the browser ask before it closes or reloads this tab, until the function it gives is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Calls the listener when another tab writes or removes a stored value whose key has this prefix. */
export function onStoredByOtherTab(prefix, listener) {
  const hear = ({ key }) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
