import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set(dictionary['passwords-common']);

// The list leaves out what a pattern can find.
const ONE_KEY = /^(\w)\1{0,15}$/;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

export function isCommonPassword(password) {
  const plain = password.toLowerCase();
  return LISTED.has(plain) || ONE_KEY.test(plain) || RUNS.some((run) => run.includes(plain));
}
