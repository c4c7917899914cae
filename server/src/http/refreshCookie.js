// The web app's refresh token, which its scripts cannot read. Another site cannot use it: the cookie is
// SameSite=Strict, and is read or set only for a JSON body, which a browser sends to another origin only
// after a preflight that this server never approves.
import { parseCookie } from 'cookie';
import { milliseconds } from 'date-fns/milliseconds';

function cookieFor({ publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  // The prefix stops a neighbouring subdomain from planting a sign-in of its own.
  const name = secure ? '__Host-hatstand' : 'hatstand';
  return { name, options: { httpOnly: true, sameSite: 'strict', secure } };
}

export const readRefreshCookie = (settings, request) =>
  parseCookie(request.headers.cookie ?? '')[cookieFor(settings).name];

export function setRefreshCookie(settings, response, refreshToken, lasts) {
  const { name, options } = cookieFor(settings);
  response.cookie(name, refreshToken, { ...options, maxAge: milliseconds(lasts) });
}

/** Clears the cookie if it is still the caller's. By now another tab may have signed someone else in. */
export function clearRefreshCookie({ settings, signInId }, { request, response }) {
  const { name, options } = cookieFor(settings);
  if (readRefreshCookie(settings, request)?.startsWith(signInId)) response.clearCookie(name, options);
}
