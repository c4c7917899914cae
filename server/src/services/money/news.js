import { tellClub, tellUsers } from '../live.js';

/** Has open apps refetch what these bookings' or payments' families owe and hold, and committee's lists. */
export async function tellOfMoney(call, rows) {
  if (rows.length === 0) return;
  const userIds = [...new Set(rows.map(({ userId }) => userId).filter(Boolean))];
  const what = ['payments', 'memberships', 'passes', 'clubs'];
  await tellUsers(call, userIds, { type: 'changed', clubId: call.clubId, what });
  await tellClub(call, ['payments', 'memberships'], 'payment.manage');
}
