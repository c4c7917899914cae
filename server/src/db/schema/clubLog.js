import { bigserial, index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { clubTable } from './clubs.js';
import { id, instant } from './columns.js';
import { mentionId } from './people.js';

/** Who did what to whom. The app's logWords.js has the kinds. `details` never holds a name or an address. */
export const logEntries = clubTable(
  'log_entries',
  {
    id: id(),
    // One call's entries share a time, and this keeps them in order.
    position: bigserial({ mode: 'number' }),
    at: instant().notNull(),
    kind: text().notNull(),
    actorId: mentionId(),
    personRef: mentionId(),
    // Stands for someone who has not accepted yet. It is no foreign key, as the entry outlives the invitation.
    invitationId: uuid(),
    details: jsonb().notNull().default({}),
  },
  (t) => [
    index('log_entries_in_order').on(t.clubId, t.position),
    index('log_entries_by_actor').on(t.actorId),
    index('log_entries_by_person').on(t.personRef),
    index('log_entries_by_invitation').on(t.invitationId),
  ],
);
