import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { arrivals } from './arrivals.js';

const CODE = /\b\d{6}\b/;

/** A real SMTP server on loopback. Each mail is as mailparser reads it, with its `recipients`. */
export async function startMailbox({ offersTls } = {}) {
  const mails = arrivals();
  let down = false;
  const gates = new Map();

  const smtp = new SMTPServer({
    disabledCommands: offersTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (address, session, done) =>
      done(down ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null),
    onRcptTo: ({ address }, session, done) => (gates.has(address) ? gates.get(address)(done) : done()),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then((mail) => mails.add({ ...mail, recipients }))
        .then(done, done);
    },
  });
  // A server that a test kills drops its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  /** Waits for a mail to this address, not given before, whose subject or text fits the pattern. */
  const next = (address, pattern = /^/) =>
    mails.next(
      (mail) => mail.recipients.includes(address) && pattern.test(`${mail.subject}\n${mail.text}`),
      `mail to ${address} like ${pattern}`,
    );

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    all: mails.all,
    next,
    nextCode: async (address) => CODE.exec((await next(address, CODE)).text)[0],
    sentTo: (address) => mails.all.filter((mail) => mail.recipients.includes(address)),
    /** Mail to this address waits until `gate(done)` calls `done`, with an error to refuse it. */
    intercept: (address, gate) => gates.set(address, gate),
    setDown(isDown) {
      down = isDown;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
