import { verifyMailServer } from '../adapters/mail.js';
import { OperatorError } from '../db/errors.js';
import { countWaiting, listFailed } from '../repositories/outbox.js';
import { demandMailServer } from '../settings.js';
import { createSystem } from '../system.js';

const MOST_LISTED = 100;

function waitingLines(groups) {
  const total = groups.reduce((sum, group) => sum + group.total, 0);
  const reasons = groups
    .slice(0, MOST_LISTED)
    .map((group) => `  ${group.total}  ${group.failure ?? 'Not tried yet'}`);
  return [`Waiting to be sent: ${total}`, ...reasons];
}

function failedLines(rows) {
  const line = ({ queuedAt, lane, kind, address, failure }) =>
    `  ${queuedAt}  ${lane === 'pushes' ? 'push' : 'mail'}  ${kind}  ${address}  ${failure}`;
  return [`Failed in the last 30 days: ${rows[0]?.total ?? 0}`, ...rows.map(line)];
}

async function outboxLines(runJob) {
  try {
    const { waiting, failed } = await runJob({});
    return [...waitingLines(waiting), ...failedLines(failed)];
  } catch (error) {
    // An operator checks the mail settings before the first start, when there is no database yet.
    if (!(error instanceof OperatorError)) throw error;
    return [`The outbox was not read. ${error.message}`];
  }
}

export default {
  name: 'check-mail',
  summary: 'check the mail settings, and list the mail and pushes that failed',

  job: (parts) =>
    createSystem(parts).transaction(async (call) => ({
      waiting: await countWaiting(call),
      failed: await listFailed(call, MOST_LISTED),
    })),

  async run({ settings, runJob }) {
    demandMailServer(settings);
    const lines = await outboxLines(runJob);
    const report = (verdict) => [verdict, ...lines].join('\n');
    await verifyMailServer(settings).catch(({ message }) => {
      throw new OperatorError(report(`The mail server in SMTP_URL cannot be used: ${message}`));
    });
    return report('The mail server answers and accepts the settings in SMTP_URL.');
  },
};
