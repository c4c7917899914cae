import { rateLimit } from '../rateLimits.js';

const QUARTER_HOUR = { minutes: 15 };
const HOUR = { hours: 1 };
const DAY = { days: 1 };

const wrongPasswords = (name, most) =>
  rateLimit(`passwords ${name}`, { most, per: QUARTER_HOUR, message: 'Too many wrong passwords' });

// The tight limit is for one address from one network, so a stranger's guesses shut out only the stranger.
export const passwordsForAddressFromNetwork = wrongPasswords('for address from network', 10);
export const passwordsFromStrangers = wrongPasswords('for address from strangers', 50);
export const passwordsFromNetwork = wrongPasswords('from network', 300);
export const passwordsFromSignIn = wrongPasswords('from sign-in', 10);

const wrongCodes = (name, most, per) =>
  rateLimit(`wrong codes ${name}`, { most, per, message: 'Too many wrong codes' });

export const wrongCodesForAddress = wrongCodes('for address', 15, DAY);
export const wrongCodesFromNetwork = wrongCodes('from network', 300, HOUR);

// Anyone can try to reset a password, so these keep some of an address's 15 tries for its owner.
export const wrongResetsFromNetwork = wrongCodes('to reset address from network', 7, DAY);
export const wrongResetsFromStrangers = wrongCodes('to reset address from strangers', 10, DAY);

const codesSent = (name, most, per) =>
  rateLimit(`codes ${name}`, { most, per, message: 'Too many codes have been asked for' });

function codesByHourAndDay(name, hourly, daily) {
  const limits = [codesSent(`${name} daily`, daily, DAY), codesSent(`${name} hourly`, hourly, HOUR)];
  return (...counted) => limits.map((limit) => limit(...counted));
}

export const codesToAddress = codesByHourAndDay('to address', 8, 30);
export const resetCodesFromNetwork = codesByHourAndDay('to reset address from network', 5, 12);
export const codesFromUser = codesSent('from user', 8, HOUR);

// A whole club may sign up at once on one hall's Wi-Fi.
export const codesFromNetwork = codesSent('from network', 1500, HOUR);
