import { deviceName } from '../utils/deviceName';
import { send } from '../utils/http';
import { dropTokens, keepTokens, keptToken, refreshProof, TOKEN_DELIVERY } from '../utils/tokenStore';

// The accounts interface. A "grant" is `{ token, user }`. Screens reach it through useAccount().

const post = (path, body, token) => send({ method: 'POST', path, body, token });

async function obtainGrant(path, body) {
  const { token, refreshToken, user } = await post(path, body);
  await keepTokens({ user, token, refreshToken });
  return { token, user };
}

const signInBy = (path) => (details) =>
  obtainGrant(path, { ...details, ...TOKEN_DELIVERY, deviceName: deviceName() });

export const accountService = {
  signIn: signInBy('/auth/login'),
  register: signInBy('/auth/register'),
  reset: signInBy('/auth/reset'),
  forgot: (details) => post('/auth/forgot', details),
  keptToken,

  /** Gives a new grant, or null when the sign-in is over. It throws when the server could not say. */
  async refresh() {
    const proof = await refreshProof();
    try {
      return proof && (await obtainGrant('/auth/refresh', proof));
    } catch (error) {
      // By the code, because a proxy in front of the server can answer 401 too.
      if (error.code !== 'not_signed_in') throw error;
      await dropTokens();
      return null;
    }
  },

  async signOut(token) {
    await post('/auth/logout', {}, token);
    await dropTokens();
  },

  /** Any call made as a person: `{ token, clubId, method, path, params, body }`. */
  call: send,
};
