import { after, afterEach, describe } from 'node:test';
import { startServerWithGateway } from '../support/notifications.js';
import delivery from './chat/delivery.js';
import moderation from './chat/moderation.js';
import notices from './chat/notices.js';
import unread from './chat/unread.js';

const server = await startServerWithGateway();
after(server.stop);
afterEach(() => server.clock.reset());

describe('sending and catching up', () => delivery(server));
describe('the list of threads, and unread counts', () => unread(server));
describe('deleting, reporting and blocking', () => moderation(server));
describe('pushes and mail', () => notices(server));
