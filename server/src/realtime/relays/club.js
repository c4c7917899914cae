import { setTimeout as pause } from 'node:timers/promises';
import { roleAllows } from '#rules/permissions.js';
import { activeAmong } from '../../repositories/audience.js';
import { inClub } from '../../repositories/walls.js';

// When booking opens, hundreds of changes come in a second. Each app hears of them together.
const GATHER_MS = 250;

export default ({ system, hub }) => {
  const gathering = new Map();

  async function tell(clubId, changes) {
    const audience = await system.transaction(
      (call) => inClub(call, clubId, (inside) => activeAmong(inside, hub.byUser.keys())),
      { readOnly: true },
    );
    for (const { userId, role } of audience) {
      const what = new Set(changes.flatMap((change) => (roleAllows(role, change.action) ? change.what : [])));
      if (what.size === 0) continue;
      for (const connection of hub.byUser.get(userId)) {
        connection.send({ type: 'changed', clubId, what: [...what] });
      }
    }
  }

  return async ({ clubId, ...change }) => {
    const isFirst = !gathering.has(clubId);
    if (isFirst && hub.byUser.keys().length === 0) return;
    const changes = gathering.get(clubId) ?? new Map();
    gathering.set(clubId, changes.set(JSON.stringify(change), change));
    if (!isFirst) return;

    await pause(GATHER_MS);
    gathering.delete(clubId);
    await tell(clubId, [...changes.values()]);
  };
};
