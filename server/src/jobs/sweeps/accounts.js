import { earlier } from '../../moments.js';
import { deleteExpiredCodes } from '../../repositories/codes.js';
import { deleteFinishedCounters } from '../../repositories/rateCounters.js';
import { deleteSignInsUnusedSince } from '../../repositories/signIns.js';
import { deleteEndedTokens } from '../../repositories/tokens.js';
import { SIGN_IN_LASTS } from '../../services/accounts/signIns.js';

const deleteLapsedSignIns = (call) => deleteSignInsUnusedSince(call, earlier(call.now, SIGN_IN_LASTS));

export default async function sweepAccounts(system) {
  for (const clear of [deleteExpiredCodes, deleteEndedTokens, deleteLapsedSignIns, deleteFinishedCounters]) {
    await system.transaction(clear);
  }
}
