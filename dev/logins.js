export const PASSWORD = 'many-hats';

export const addressOf = (firstName) => `${firstName}@hatstand.test`;

/** The sample people worth signing in as. Everyone else in samples/people.js has a login of the same form. */
export const LOGINS = {
  sam: 'Committee at the football club, coach at the choir, member at the hall',
  priya: 'A parent, with one child at the football club and one at the choir',
  dan: 'Coach at the football club and at the hall',
  margaret: "The choir's secretary",
  tom: 'A member of the choir and nothing else',
  nina: 'In no club yet, with an invitation to the choir',
};
