import { expect } from '@playwright/test';

/** The header's club switcher. Its text is the club's name and the person's role. */
export const switcher = (page) => page.getByRole('button', { name: /^Switch club/ });

export const tab = (page, name) => page.getByRole('tab', { name });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text that is showing. Screens that are covered, and tabs that are not chosen, stay in the page. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const pickerRow = (page, club) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(club.name, { exact: true }) })
    .last();

/** The two taps of a switch. */
export async function switchTo(page, club) {
  await switcher(page).click();
  await page.getByRole('dialog').getByText(club.name, { exact: true }).click();
  await expect(switcher(page)).toContainText(club.name);
}

/** Waits until the service worker has stored the app. */
export const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** Gives a browser the cookie that signing in on Welcome would. */
export async function signIn(context, { email, password }) {
  const data = { email, password, cookie: true, deviceName: 'Chrome on Linux' };
  await context.request.post('/auth/login', { data, failOnStatusCode: true });
}

export async function signInOnWelcome(page, { email, password }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page) {
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
}

/** Every key and value that the page has stored, as one text. */
export const storedText = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

/** Gives a function that says whether these texts have, since now, ever been in the page together. */
export async function watchForTogether(page, ...texts) {
  const watch = await page.evaluateHandle((wanted) => {
    const found = { together: false };
    new MutationObserver(() => {
      found.together ||= wanted.every((text) => document.body.innerHTML.includes(text));
    }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
    return found;
  }, texts);
  return () => watch.evaluate((found) => found.together);
}

/** Holds back every call that names this club. Gives a function that stops that, and gives the held routes. */
export async function holdCalls(page, club) {
  const held = [];
  let holding = true;
  await page.route('**/*', (route) =>
    holding && route.request().headers()['x-club-id'] === club.id ? held.push(route) : route.fallback(),
  );
  return () => {
    holding = false;
    return held;
  };
}

/** Leaves the socket unanswered, so that the app learns of changes only from its calls. */
export const silenceSocket = (page) => page.context().routeWebSocket('**/socket', () => {});
