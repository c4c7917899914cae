import { after, afterEach, describe } from 'node:test';
import { startServer } from '../support/server.js';
import attendance from './register/attendance.js';
import merging from './register/merging.js';
import taking from './register/taking.js';

const server = await startServer();
after(server.stop);
afterEach(() => server.clock.reset());

describe('taking a register', () => taking(server));
describe('merging marks', () => merging(server));
describe('attendance', () => attendance(server));
