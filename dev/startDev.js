import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startHatstand } from '../server/src/server.js';
import { readSettings } from '../server/src/settings.js';
import { movableClock } from '../test/support/clock.js';
import { startGateway } from '../test/support/gateway.js';
import { startMailbox } from '../test/support/mailbox.js';
import { startCardProvider } from './cards/provider.js';
import { fillSamples, SAMPLE_ENV } from './fillSamples.js';
import { startInbox } from './inbox/inbox.js';

const forInbox = ({ recipients, subject, text, date }) => ({
  to: recipients.join(', '),
  title: subject,
  text,
  at: date,
});

/**
 * The real server on loopback, with its data in `folder` and a local stand-in for everything outside it.
 * It takes no setting from the environment, so sample data can never reach a real database or mail server.
 */
export async function startDev({ port, folder, webAppDir, fresh, withSamples }) {
  const mailbox = await startMailbox();
  const gateway = await startGateway();
  const inbox = await startInbox({
    port: port && port + 1,
    feeds: {
      Mail: () => mailbox.all.map(forInbox),
      Pushes: () =>
        gateway.all.map(({ token, title, message, at }) => ({ to: token, title, text: message, at })),
    },
  });

  // A first run that was stopped half-way leaves no mark, so the next starts again.
  const readyMark = join(folder, 'ready');
  const isNew = fresh || !existsSync(readyMark);
  if (isNew) rmSync(folder, { recursive: true, force: true });

  const cards = await startCardProvider({ keptIn: join(folder, 'charges.json') });
  const clock = movableClock();
  const settings = readSettings({
    ...SAMPLE_ENV,
    ...cards.env,
    PORT: String(port),
    DATA_DIR: join(folder, 'data'),
    SMTP_URL: mailbox.url,
    PUSH_GATEWAY_URL: gateway.url,
    WEB_APP_DIR: webAppDir,
    // Mail about the sample clubs' past is too old to send, and the server would warn of each.
    LOG_LEVEL: 'error',
  });
  const { url, sweep, stop } = await startHatstand({ settings, clock });

  if (isNew && withSamples) {
    console.log('Making the sample clubs');
    await fillSamples({ url, clock, mailbox, cards, sweep });
    await sweep();
    mailbox.all.splice(0);
    gateway.all.splice(0);
  }
  writeFileSync(readyMark, '');

  return {
    url,
    inboxUrl: inbox.url,
    async stop() {
      await stop();
      await Promise.all([inbox.stop(), mailbox.stop(), gateway.stop(), cards.stop()]);
    },
  };
}
