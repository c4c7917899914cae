import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH } from '#rules/schemas/clubs.js';
import { findClubByCode } from '../repositories/acrossClubs/joining.js';
import { acrossClubs } from '../repositories/walls.js';

// Without 0, O, 1, I and L, nor the S, Z and B that pass for 5, 2 and 8.
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

const randomCharacter = () => ALPHABET[randomInt(ALPHABET.length)];

export async function unusedJoinCode(call) {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, randomCharacter).join('');
  const holder = await acrossClubs(call, (outside) => findClubByCode(outside, code));
  return holder ? unusedJoinCode(call) : code;
}
