import { createHmac } from 'node:crypto';
import { id } from '#rules/schemas/common.js';
import { earlier, later } from '../../moments.js';
import { notFound, notSignedIn } from '../../refusals.js';
import { findUser } from '../../repositories/accounts.js';
import { addSignIn, deleteSignIns, touchSignIn } from '../../repositories/signIns.js';
import {
  addTokens,
  endRefreshTokensAt,
  findWorkingRefreshToken,
  keepRefreshTokenInUse,
} from '../../repositories/tokens.js';
import { hashSecret, newSecret } from '../../secrets.js';
import { closeSockets } from '../live.js';
import { rememberNetwork } from './usualNetworks.js';

export const SIGN_IN_LASTS = { days: 180 };
const TOKEN_LASTS = { minutes: 15 };
// For a refresh that was already on its way when a newer token took over.
const GRACE = { seconds: 30 };

function stamped(signIn, secret) {
  const stamp = createHmac('sha256', signIn.stampKey).update(secret).digest('base64url');
  return [signIn.id, secret, stamp].join('.');
}

async function issueTokens(call, signIn) {
  const token = newSecret();
  const refreshToken = stamped(signIn, newSecret());
  await addTokens(call, signIn, {
    tokenHash: hashSecret(token),
    expiresAt: later(call.now, TOKEN_LASTS),
    refreshHash: hashSecret(refreshToken),
  });
  return { token, refreshToken };
}

export async function startSignIn(call, user, { deviceName, network }) {
  await rememberNetwork(call, user, network);
  const values = { userId: user.id, deviceName: deviceName || 'Unnamed device', stampKey: newSecret() };
  return { ...(await issueTokens(call, await addSignIn(call, values))), user };
}

/** Ends `only` one of a user's sign-ins, all `except` one, or all, with their sockets. Gives their ids. */
export async function endSignIns(call, userId, which) {
  const ended = await deleteSignIns(call, userId, which);
  await closeSockets(call, ended);
  return ended;
}

export async function signOutDevice(call, signInId) {
  const ended = await endSignIns(call, call.user.id, { only: signInId });
  if (ended.length === 0) throw notFound('That device is already signed out');
}

/** The sign-in that this refresh token was issued for, however long ago. */
async function issuerOf(call, refreshToken) {
  const [signInId, secret = ''] = refreshToken.split('.');
  if (!id.safeParse(signInId).success) throw notSignedIn();
  const signIn = await touchSignIn(call, signInId, earlier(call.now, SIGN_IN_LASTS));
  if (!signIn || hashSecret(stamped(signIn, secret)) !== hashSecret(refreshToken)) throw notSignedIn();
  return signIn;
}

async function rotate(call, refreshToken, network) {
  const signIn = await issuerOf(call, refreshToken);
  const held = await findWorkingRefreshToken(call, hashSecret(refreshToken));
  if (!held) {
    // The device has moved on from this token, so there are two holders, and either may be a thief.
    await endSignIns(call, signIn.userId, { only: signIn.id });
    return undefined;
  }
  // Only the use of a token proves that the reply which carried it arrived. Until then the one before works.
  if (!held.used) {
    if (!held.endsAt) await endRefreshTokensAt(call, signIn.id, later(call.now, GRACE));
    await keepRefreshTokenInUse(call, held.hash);
  }
  const user = await findUser(call, signIn.userId);
  await rememberNetwork(call, user, network);
  return { ...(await issueTokens(call, signIn)), user };
}

export async function renewSignIn({ transaction }, { refreshToken = '', network }) {
  const renewed = await transaction((call) => rotate(call, refreshToken, network));
  // Refused only now, so that a sign-in which was ended stays ended.
  if (!renewed) throw notSignedIn();
  return renewed;
}
