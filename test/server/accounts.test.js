import { after, describe } from 'node:test';
import { startServer } from '../support/server.js';
import codes from './accounts/codes.js';
import cookie from './accounts/cookie.js';
import deleting from './accounts/deleting.js';
import limits from './accounts/limits.js';
import passwords from './accounts/passwords.js';
import profile from './accounts/profile.js';
import registering from './accounts/registering.js';
import signIns from './accounts/signIns.js';

// With a proxy trusted, a test can say which network it calls from.
const server = await startServer({ env: { TRUST_PROXY: '1' } });
after(server.stop);

describe('registering', () => registering(server));
describe('codes', () => codes(server));
describe('passwords', () => passwords(server));
describe('sign-ins', () => signIns(server));
describe('the profile', () => profile(server));
describe('deleting an account', () => deleting(server));
describe('rate limits', () => limits(server));
describe("the web app's cookie", () => cookie(server));
