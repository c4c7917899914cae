import { conflict } from '../refusals.js';
import { listCommitteeIds } from '../repositories/members.js';
import { findMessage } from '../repositories/messages.js';
import { insertReport, settleReportsOf } from '../repositories/reports.js';
import { tellOfReports, withdrawMessage } from './messages.js';
import { notify } from './notify.js';
import { rateLimit, spend } from './rateLimits.js';

// Each report mails the whole committee.
const reportsBy = rateLimit('reports', { most: 30, per: { hours: 1 }, message: 'Too many reports' });

export async function reportMessage(call, message, reason) {
  if (message.deletedAt) throw conflict('message_deleted', 'This message has been deleted');
  const report = await insertReport(call, message, reason);
  if (!report) return;
  await spend(call, [reportsBy(call.user.id)]);
  const userIds = (await listCommitteeIds(call)).filter(
    (id) => ![call.user.id, message.authorId].includes(id),
  );
  await notify(call, { kind: 'message.reported', userIds, data: { reportId: report.id } });
  await tellOfReports(call);
}

/** Settles every open report of the same message. */
export async function settleReport(call, { messageId }, status) {
  if (status === 'removed') await withdrawMessage(call, await findMessage(call, messageId));
  await settleReportsOf(call, messageId, status);
  await tellOfReports(call);
}
