import { after, afterEach, describe } from 'node:test';
import { startServer } from '../support/server.js';
import dependants from './clubs/dependants.js';
import invitations from './clubs/invitations.js';
import joining from './clubs/joining.js';
import memberList from './clubs/memberList.js';
import randomLives from './clubs/randomLives.js';
import roles from './clubs/roles.js';
import settings from './clubs/settings.js';

const server = await startServer({ env: { PLATFORM_FEE_FLAT: 'GBP=35,JPY=50', TRUST_PROXY: '1' } });
after(server.stop);
afterEach(() => server.clock.reset());

describe('starting a club, and its settings', () => settings(server));
describe('joining by code', () => joining(server));
describe('invitations', () => invitations(server));
describe('roles, leaving and removal', () => roles(server));
describe('dependants', () => dependants(server));
describe('the member list and the club log', () => memberList(server));
describe('three clubs beside a model of the rules', () => randomLives(server));
