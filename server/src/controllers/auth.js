import {
  forgottenPassword,
  mailedCode,
  passwordReset,
  registration,
  signInDetails,
  signingInDevice,
  signInRenewal,
} from '#rules/schemas/accounts.js';
import { networkOf, withNetwork } from '../http/network.js';
import { clearRefreshCookie, readRefreshCookie, setRefreshCookie } from '../http/refreshCookie.js';
import { resetByCode, sendResetCode, signInByPassword } from '../services/accounts/passwords.js';
import { queueAtDoor } from '../services/accounts/queues.js';
import { register, resendVerification, verifyAddress } from '../services/accounts/registration.js';
import { endSignIns, renewSignIn, SIGN_IN_LASTS } from '../services/accounts/signIns.js';
import { grant, user } from './replies/accounts.js';

/** Puts the refresh token that `handle` gives in a cookie instead of the reply, if the caller asked. */
const orAsCookie = (handle) => async (call, input, channel) => {
  const result = await handle(call, input, channel);
  if (!input.body.cookie) return result;
  setRefreshCookie(call.settings, channel.response, result.refreshToken, SIGN_IN_LASTS);
  return { ...result, refreshToken: undefined };
};

const wayIn = (details, signIn) => ({
  scope: 'public',
  steps: true,
  body: details.extend(signingInDevice.shape),
  reply: grant,
  handle: orAsCookie(withNetwork((steps, sent) => queueAtDoor(() => signIn(steps, sent)))),
});

export default [
  {
    route: 'POST /auth/register',
    summary: 'Make an account, sign in to it, and mail a code to verify its address',
    status: 201,
    ...wayIn(registration, register),
  },
  { route: 'POST /auth/login', summary: 'Sign in', ...wayIn(signInDetails, signInByPassword) },
  {
    route: 'POST /auth/verify',
    summary: "Verify the account's address with the mailed code",
    scope: 'unverified',
    steps: true,
    body: mailedCode,
    reply: user,
    handle: withNetwork(verifyAddress),
  },
  {
    route: 'POST /auth/resend',
    summary: "Mail a new code to verify the account's address",
    scope: 'unverified',
    reply: null,
    handle: withNetwork(resendVerification),
  },
  {
    route: 'POST /auth/refresh',
    summary: 'Exchange a refresh token for a new token and refresh token',
    scope: 'public',
    steps: true,
    body: signInRenewal,
    reply: grant,
    handle: orAsCookie((steps, { body }, { request }) =>
      renewSignIn(steps, {
        refreshToken: body.cookie ? readRefreshCookie(steps.settings, request) : body.refreshToken,
        network: networkOf(request),
      }),
    ),
  },
  {
    route: 'POST /auth/logout',
    summary: 'Sign this device out',
    scope: 'unverified',
    reply: null,
    async handle(call, input, channel) {
      await endSignIns(call, call.user.id, { only: call.signInId });
      clearRefreshCookie(call, channel);
    },
  },
  {
    route: 'POST /auth/forgot',
    summary: 'Mail a code to reset the password, if the address has an account',
    scope: 'public',
    body: forgottenPassword,
    reply: null,
    handle: withNetwork(sendResetCode),
  },
  {
    route: 'POST /auth/reset',
    summary: 'Choose a new password with the mailed code, end every other sign-in, and sign in',
    ...wayIn(passwordReset, resetByCode),
  },
];
