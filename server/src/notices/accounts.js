import { CODE_MINUTES } from '#rules/schemas/accounts.js';

// Anyone can have one of these sent to any address, so they hold nothing that a person typed.
const codeNotice = (title, purpose, otherwise) => ({
  code: true,
  word: (call, { code }) => ({
    title,
    text: [
      `Enter this code in Hatstand to ${purpose}:`,
      code,
      `It works once, for ${CODE_MINUTES} minutes. Never give it to anyone, not even your club.`,
      `If you didn't ask for it, ignore this e-mail. ${otherwise}.`,
    ].join('\n\n'),
  }),
});

export default {
  'code.verify': codeNotice(
    'Verify your e-mail address',
    'verify your e-mail address',
    'Nobody can use your address without the code',
  ),
  'code.reset': codeNotice('Reset your password', 'choose a new password', 'Your password stays as it is'),
  'code.move': codeNotice(
    'Confirm your new e-mail address',
    'move your account to this address',
    'Nobody can use your address without the code',
  ),
  'account.moved': {
    word: () => ({
      title: 'Your e-mail address has changed',
      text: [
        'Your Hatstand account now has another e-mail address, and this one no longer signs in to it.',
        "If you didn't do this, someone else knows your password. Ask each of your clubs to remove that account.",
      ].join('\n\n'),
    }),
  },
};
