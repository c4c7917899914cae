import { test as base, expect } from '@playwright/test';
import { collectComplaints } from '../support/complaints.js';
import { startServerWithStandIns } from '../support/standIns.js';
import { signIn } from './support/frame.js';

export { expect };

/** For `expectInConsole`: a background request that is in flight during a sign-out, demotion or removal fails. */
export const REVOKED_ACCESS = /status of 40[13]/;

const ALWAYS_EXPECTED = [
  // A test's own doing: it cut the network, or left service workers off.
  /net::ERR_INTERNET_DISCONNECTED/,
  /registration blocked by Playwright/,
  // How a page learns that nobody is signed in.
  /status of 401 .*\/auth\/refresh\)$/,
  // A refetch of an invitation that is in flight while the invitation is accepted.
  /status of 404 .*\/invitation\)$/,
];

function listenTo(context, complaints) {
  context.on('weberror', (problem) => complaints.hear(String(problem.error().stack || problem.error())));
  context.on('console', (message) => {
    if (!['warning', 'error'].includes(message.type())) return;
    complaints.hear(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend({
  serverEnv: [{}, { option: true, scope: 'worker' }],

  server: [
    async ({ serverEnv }, use) => {
      const server = await startServerWithStandIns({ env: serverEnv });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  complaints: async ({}, use) => {
    const complaints = collectComplaints(ALWAYS_EXPECTED);
    await use(complaints);
    expect(complaints.unexpected(), 'Warnings and errors in the console').toEqual([]);
  },

  /** `expectInConsole(/status of 409/)` lets this test's pages write what matches. */
  expectInConsole: ({ complaints }, use) => use(complaints.expect),

  context: async ({ context, complaints }, use) => {
    listenTo(context, complaints);
    await use(context);
  },

  /** `openAs(person, path, contextOptions)` gives a page in a browser of its own, signed in as that person. */
  openAs: async ({ browser, complaints }, use) => {
    const contexts = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      listenTo(context, complaints);
      if (person) await signIn(context, person);
      const page = await context.newPage();
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `passTime({ minutes: 16 })` moves the server's clock, and expects the 401 of a token that expired. */
  passTime: ({ server, complaints }, use) =>
    use((duration) => {
      complaints.expect(/status of 401/);
      server.clock.advance(duration);
    }),
});
