import { after, afterEach, describe } from 'node:test';
import { startServerWithStandIns } from '../support/standIns.js';
import cards from './money/cards.js';
import direct from './money/direct.js';
import ledger from './money/ledger.js';
import memberships from './money/memberships.js';
import passes from './money/passes.js';
import randomBooks from './money/randomBooks.js';
import refunds from './money/refunds.js';
import troubles from './money/troubles.js';

const server = await startServerWithStandIns({ env: { PLATFORM_FEE_FLAT: 'GBP=35,JPY=50' } });
after(server.stop);
afterEach(() => server.clock.reset());

describe('paying by card', () => cards(server));
describe('paying the club directly', () => direct(server));
describe('memberships', () => memberships(server));
describe('passes', () => passes(server));
describe('refunds', () => refunds(server));
describe('who has paid', () => ledger(server));
describe('the books after any sequence', () => randomBooks(server));
describe('when the adapter or the server fails', () => troubles(server));
