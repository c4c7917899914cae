import { LEAD_HOURS } from '#rules/notifications.js';
import { later } from '../../moments.js';
import {
  deletePastReminders,
  queueDueReminders,
  sessionIdsStartingBy,
} from '../../repositories/acrossClubs/reminders.js';
import { wakeSweep } from '../../services/live.js';

const SESSIONS_IN_A_TRANSACTION = 25;

// It works from how things stand, so nothing that books, moves or cancels has to think of reminders.
export default async function queueReminders(system, stopping) {
  const sessionIds = await system.transaction(async (call) => {
    await deletePastReminders(call);
    return sessionIdsStartingBy(call, later(call.now, { hours: Math.max(...LEAD_HOURS) }));
  });

  while (sessionIds.length > 0 && !stopping.aborted) {
    const some = sessionIds.splice(0, SESSIONS_IN_A_TRANSACTION);
    await system.transaction(async (call) => {
      const lanes = await queueDueReminders(call, some, Boolean(call.settings.pushGatewayUrl));
      for (const lane of lanes) await wakeSweep(call, lane);
    });
  }
}
