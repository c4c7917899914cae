// One club's rules, written again without the server's code. Each move gives the status that it expects.
const RANKS = { member: 1, coach: 2, committee: 3 };

export function modelClub(founder) {
  const roles = new Map([[founder, 'committee']]);
  const invitations = new Map();
  const barred = new Set();

  const holds = (who, role) => RANKS[roles.get(who)] >= RANKS[role];
  const isLast = (who) => [...roles.keys()].every((other) => (other === who) === holds(other, 'committee'));
  const byCommittee =
    (move) =>
    (who, ...rest) =>
      holds(who, 'committee') ? move(who, ...rest) : 403;

  function setRole(who, role) {
    if (role) roles.set(who, role);
    else roles.delete(who);
    for (const [invitee, offer] of invitations) {
      if (offer.role !== 'member' && !holds(offer.sender, 'committee')) invitations.delete(invitee);
    }
    if (roles.size === 0) invitations.clear();
  }

  function accept(who) {
    if (!invitations.has(who)) return 404;
    setRole(who, invitations.get(who).role);
    invitations.delete(who);
    barred.delete(who);
    return 200;
  }

  function join(who) {
    if (roles.size === 0) return 404;
    if (invitations.has(who)) return accept(who);
    if (barred.has(who)) return 409;
    setRole(who, roles.get(who) ?? 'member');
    return 200;
  }

  function leave(who) {
    if (!roles.has(who)) return 403;
    if (isLast(who) && roles.size > 1) return 409;
    setRole(who, null);
    return 204;
  }

  const invite = byCommittee((sender, whom, role) => {
    if (roles.has(whom)) return 409;
    invitations.set(whom, { role, sender });
    return 201;
  });

  const changeRole = byCommittee((who, whom, role) => {
    if (!roles.has(whom)) return 404;
    if (isLast(whom) && role !== 'committee') return 409;
    setRole(whom, role);
    return 200;
  });

  const remove = byCommittee((who, whom) => {
    if (!roles.has(whom)) return 404;
    if (who !== whom) barred.add(whom);
    return leave(whom);
  });

  const read = (who, whom, role) => (holds(who, role) ? 200 : 403);

  /** What this person's list of clubs says of the club. */
  function standingOf(who) {
    if (roles.has(who)) return `active ${roles.get(who)}`;
    return invitations.has(who) ? `invited ${invitations.get(who).role}` : undefined;
  }

  return { moves: { accept, join, leave, invite, changeRole, remove, read }, holds, standingOf };
}
