import { clubsWithLapsedHolds } from '../../repositories/acrossClubs/holds.js';
import { lockSessions } from '../../repositories/sessions.js';
import { inClub } from '../../repositories/walls.js';
import { settlePlaces } from '../../services/bookingStates.js';

export default async function sweepHolds(system, stopping) {
  for (const { clubId, sessionIds } of await system.transaction(clubsWithLapsedHolds, { readOnly: true })) {
    if (stopping.aborted) return;
    const settle = async (call) => settlePlaces(call, await lockSessions(call, sessionIds));
    await system.transaction((call) => inClub(call, clubId, settle));
  }
}
