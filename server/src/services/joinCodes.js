import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH } from '#rules/schemas/clubs.js';
import { Refusal } from '../refusals.js';
import { findClubByCode } from '../repositories/acrossClubs/joining.js';
import { acrossClubs } from '../repositories/walls.js';
import { limitGuesses, rateLimit } from './rateLimits.js';

// Without 0, O, 1, I and L, nor the S, Z and B that pass for 5, 2 and 8.
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

const randomCharacter = () => ALPHABET[randomInt(ALPHABET.length)];

/** A random code that people can read out and copy. */
export const readableCode = (length) => Array.from({ length }, randomCharacter).join('');

export async function unusedJoinCode(call) {
  const code = readableCode(JOIN_CODE_LENGTH);
  const holder = await acrossClubs(call, (outside) => findClubByCode(outside, code));
  return holder ? unusedJoinCode(call) : code;
}

const WRONG_CODE = 'No club has this code. Check it, or ask the club for its latest one';

export const wrongCode = () =>
  new Refusal(404, 'not_found', WRONG_CODE, { fields: { joinCode: WRONG_CODE } });

const wrongCodes = (name, most, per) =>
  rateLimit(`join codes ${name}`, { most, per, message: 'Too many wrong join codes' });

const wrongFromUser = wrongCodes('from user', 10, { minutes: 15 });
// A hall full of people may mistype one code on one Wi-Fi.
export const wrongFromNetwork = wrongCodes('from network', 300, { hours: 1 });

/** For a route with `steps`. A code that is turned off is refused just as an unknown one is. */
export async function clubWithCode(steps, joinCode, network) {
  const club = await limitGuesses(
    steps,
    [wrongFromUser(steps.user.id), wrongFromNetwork(network)],
    async () => {
      const holder = await steps.transaction((call) => findClubByCode(call, joinCode), { readOnly: true });
      return holder?.joinByCode && holder;
    },
  );
  if (!club) throw wrongCode();
  return club;
}
