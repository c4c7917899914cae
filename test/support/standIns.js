import { startCardProvider } from '../../dev/cards/provider.js';
import { startServerWithGateway } from './notifications.js';

/** A test server with a push `gateway` and a card provider, `cards`, of its own. */
export async function startServerWithStandIns({ env } = {}) {
  const cards = await startCardProvider();
  const server = await startServerWithGateway({ env: { ...cards.env, ...env } });
  return { ...server, cards, stop: () => server.stop().finally(cards.stop) };
}
