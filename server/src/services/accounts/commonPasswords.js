import { dictionary } from '@zxcvbn-ts/language-common';

// A linear search is negligible beside the hash that follows it, and a Set would hold another megabyte.
const COMMON_PASSWORDS = dictionary['passwords-common'];

// The list leaves out what a pattern can find.
const ONE_KEY = /^(\w)\1{0,15}$/;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

export function isCommonPassword(password) {
  const plain = password.toLowerCase();
  return COMMON_PASSWORDS.includes(plain) || ONE_KEY.test(plain) || RUNS.some((run) => run.includes(plain));
}
