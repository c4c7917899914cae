import { LIMITS } from '#rules/limits.js';
import { ROLES } from '#rules/permissions.js';

const phrase = (before, titles) => {
  const either = (list) => `(?:${list.trim().split(/,\s+/).join('|')})`;
  return new RegExp(`^(?:${either(before)} ){0,3}${either(titles)}(?:e?s)?$`);
};

// "Admin", "Manager" and "President" are missing on purpose: what they may do differs from club to club.
const PHRASES = {
  member: phrase(
    'club, team, choir, full, life, honorary, ordinary, associate, social, family, adult, senior, junior, youth, student, non, playing',
    `member, player, participant, parent, guardian, carer, adult, senior, junior, youth, child, dependant, student,
    athlete, swimmer, runner, rider, gymnast, dancer, singer, chorister, soprano, alto, tenor, baritone, bass,
    captain, vice captain, goalkeeper, volunteer, helper, supporter, (?:u|under) ?[0-9]+, (?:soprano|alto|tenor|bass) [12]`,
  ),
  coach: phrase(
    'club, team, head, lead, assistant, asst, volunteer, senior, junior, youth, player',
    'coach, trainer, instructor, conductor, choirmaster, musical director',
  ),
  committee: phrase(
    'club, committee, hon, honorary, vice, deputy, co, general, membership',
    'committee, committee member, chair, chairman, chairwoman, chairperson, secretary, treasurer',
  ),
};

export const rankOf = (role) => ROLES.indexOf(role);

/** The role that a cell plainly gives, if it does. "Player / Coach" gives both, so it is the higher. */
export function roleNamed(cell) {
  if (cell.length > LIMITS.name) return undefined;
  const ranks = cell
    .normalize('NFKC')
    .toLowerCase()
    .split(/[,;/&+()]| and /)
    .map((part) => part.replace(/[-._ ]+/g, ' ').trim())
    .filter(Boolean)
    .map((part) => ROLES.findIndex((role) => PHRASES[role].test(part)));
  return ranks.includes(-1) ? undefined : ROLES[Math.max(...ranks)];
}
