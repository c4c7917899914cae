import { rateLimit } from '../rateLimits.js';

const QUARTER_HOUR = { minutes: 15 };
const HOUR = { hours: 1 };
const DAY = { days: 1 };

const wrongPasswords = (name, most) =>
  rateLimit(`passwords ${name}`, { most, per: QUARTER_HOUR, message: 'Too many wrong passwords' });

// The tight limit is for one address from one network, so a stranger's guesses shut out only the stranger.
export const passwordsForAddressFromNetwork = wrongPasswords('for address from network', 10);
export const passwordsForAddress = wrongPasswords('for address', 50);
export const passwordsFromNetwork = wrongPasswords('from network', 300);
export const passwordsFromSignIn = wrongPasswords('from sign-in', 10);

const wrongCodes = (name, most, per) =>
  rateLimit(`wrong codes ${name}`, { most, per, message: 'Too many wrong codes' });

export const wrongCodesForAddress = wrongCodes('for address', 15, DAY);
export const wrongCodesFromNetwork = wrongCodes('from network', 300, HOUR);

const codesSent = (name, most, per) =>
  rateLimit(`codes ${name}`, { most, per, message: 'Too many codes have been asked for' });

export const codesToAddressHourly = codesSent('to address hourly', 8, HOUR);
export const codesToAddressDaily = codesSent('to address daily', 30, DAY);
export const codesFromUser = codesSent('from user', 8, HOUR);

// A whole club may sign up at once on one hall's Wi-Fi.
export const codesFromNetwork = codesSent('from network', 1500, HOUR);
