import { insertLogEntries } from '../repositories/clubLog.js';
import { tellClub } from './live.js';

/** Notes in the club log what the caller did. Each entry is `{ kind, personRef, invitationId, details }`. */
export async function writeToLog(call, ...entries) {
  await insertLogEntries(call, entries);
  await tellClub(call, ['log'], 'log.view');
}

/** The same, for a change that also shows in the member list. */
export async function logMemberChange(call, ...entries) {
  await writeToLog(call, ...entries);
  await tellClub(call, ['members'], 'member.list');
}
