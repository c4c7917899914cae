import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import App from '../../app/App';
import { SheetWindow } from '../../app/src/components/SheetWindow';
import { accountService } from '../../app/src/services/accountService';
import { CONTROL_ROLES } from '../support/controls';
import { callsEnded, setOnline } from './support/network';

export { screen, waitFor, within };
export { expectInConsole } from './support/eachTest';
export const { server, screens, getSamples } = globalThis.outsideJest;

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });
AppState.currentState = 'active';

/** Gives a function that sends an event to whoever listens to one of React Native's mocked modules. */
function eventsOf(module) {
  const listeners = new Set();
  module.addEventListener.mockImplementation((name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

const sendLink = eventsOf(Linking);

/** Opens a link to `path` while the app is running. */
export const followLink = (path) => sendLink({ url: server.url + path });

/** `setAppState('background')`, and later `setAppState('active')`. */
export const setAppState = eventsOf(AppState);

export const setOffline = (offline) => act(async () => setOnline(!offline));

/** Starts the app signed in as `person`, or as it was left when that is null. With `path`, a link starts it. */
export async function openAs(person, path) {
  if (person) await accountService.signIn({ email: person.email, password: person.password });
  Linking.getInitialURL.mockResolvedValue(path ? server.url + path : null);
  render(<App />);
}

// The app writes its cache a moment after each change.
const CACHE_WRITTEN_WITHIN_MS = 600;

/** Closes the app and starts it again, with whatever it stored. */
export async function restart(path) {
  await callsEnded();
  await new Promise((resolve) => setTimeout(resolve, CACHE_WRITTEN_WITHIN_MS));
  screen.unmount();
  await callsEnded();
  await openAs(null, path);
}

// While a sheet is open, only what is in it can be reached.
const inReach = () => within(screen.UNSAFE_queryAllByType(SheetWindow).at(-1) ?? screen.UNSAFE_root);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Waits for a query to find something. Its failure lists the words on the screen, not the whole tree. */
function find(description, query) {
  const found = () => {
    const matches = query();
    if (matches.length === 0) throw new Error(description);
    return matches;
  };
  const onTimeout = (error) =>
    new Error(`Found no ${error.message} among: ${screen.queryAllByText(/./).map(textOf).join(' | ')}`);
  return waitFor(found, { onTimeout });
}

/** Acts on what a query finds in the same moment. By the end of a wait, a redraw may have replaced it. */
async function actOn(description, query, action) {
  const matches = query();
  if (matches.length > 0) return act(async () => void action(matches));
  await find(description, query);
  return actOn(description, query, action);
}

const CONTROL = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);

/** Presses the first control with exactly this text or label, once it is there and enabled. */
export async function press(name) {
  const enabled = () => inReach().queryAllByRole(CONTROL, { name, disabled: false });
  await actOn(`enabled control "${name}"`, enabled, ([control]) => fireEvent.press(control));
}

export async function type(label, text) {
  const labelled = () => inReach().queryAllByLabelText(label);
  await actOn(`field "${label}"`, labelled, (fields) => fireEvent.changeText(fields.at(-1), text));
}

/** Waits for a text, or part of one, to be on the screen. */
export const see = (text) => find(`text "${text}"`, () => screen.queryAllByText(text, { exact: false }));

/** Waits for a text to go. It compares words, because Jest takes seconds to print an element at each try. */
export const seeNoMore = (text) =>
  waitFor(() => expect(screen.queryAllByText(text, { exact: false }).map(textOf)).toEqual([]));
