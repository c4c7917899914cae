import { createTransport } from 'nodemailer';

const CONNECTIONS = 5;
const CHECK_MS = 15_000;

// A mail server quotes the address that it refuses, and a failure is logged.
const withoutAddresses = (text) => text.replace(/\S+@\S+/g, '[address]').replace(/\s+/g, ' ');

// A refused login or sender is the operator's to put right, and the mail can wait for that.
const isForGood = ({ responseCode, command }) => responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

// A mail server on this machine usually offers a certificate that it signed itself, and nobody can stand between.
export const serverAt = (url) => ({
  url,
  ...(LOOPBACK.test(new URL(url).hostname) && { tls: { rejectUnauthorized: false } }),
});

/** Connects and logs in, or throws. */
export const verifyMailServer = ({ smtpUrl }) =>
  createTransport({ ...serverAt(smtpUrl), connectionTimeout: CHECK_MS, socketTimeout: CHECK_MS }).verify();

export default function openMail({ smtpUrl, mailFrom, publicUrl }) {
  const { hostname } = new URL(publicUrl);
  const from = mailFrom ?? { name: 'Hatstand', address: `hatstand@${hostname}` };
  const openPool = () =>
    createTransport(
      { ...serverAt(smtpUrl), pool: true, maxConnections: CONNECTIONS, idleTimeout: 30_000 },
      { from, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  // Codes have connections of their own, which no other mail can fill.
  const [forCodes, forTheRest] = [openPool(), openPool()];

  return {
    atOnce: CONNECTIONS,

    /** Gives nothing once the mail server has the mail, and otherwise `{ reason, forGood }`. */
    async send({ id, isCode, address, subject, text, html, unsubscribeUrl }, signal) {
      try {
        await (isCode ? forCodes : forTheRest).sendMail({
          // The same on every try, so that a mailbox can tell a repeat.
          messageId: `<${id}@${hostname}>`,
          to: { address },
          subject,
          text,
          html,
          headers: unsubscribeUrl && {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          },
          signal,
        });
      } catch (error) {
        return { reason: withoutAddresses((signal.reason ?? error).message), forGood: isForGood(error) };
      }
    },

    close() {
      forCodes.close();
      forTheRest.close();
    },
  };
}
