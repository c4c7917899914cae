import { roleAllows } from '#rules/permissions.js';
import { id } from '#rules/schemas/common.js';
import { forbidden, notSignedIn, Refusal } from '../refusals.js';
import { enterAsCaller } from '../repositories/walls.js';
import { hashSecret } from '../secrets.js';

/** Finds out who is calling, and their role in the club they name, and refuses them if it is not enough. */
export async function admit(call, { scope, action }, { token, clubId: namedClub }) {
  if (scope === 'public') return call;
  if (!token) throw notSignedIn();

  const clubId = (scope === 'club' && id.safeParse(namedClub).data) || null;
  const caller = await enterAsCaller(call, hashSecret(token), clubId);
  if (!caller) throw notSignedIn();
  if (scope !== 'unverified' && !caller.user.verified) {
    throw new Refusal(403, 'unverified', 'Verify your e-mail address first');
  }
  if (scope === 'club') {
    if (!clubId) throw new Refusal(400, 'no_club', "Send the club's id: as X-Club-Id, or clubId in a frame");
    if (!caller.role) throw forbidden('not_in_club');
    if (!roleAllows(caller.role, action)) throw forbidden();
  }
  return Object.assign(call, caller);
}
