import { notSignedIn } from '../../refusals.js';
import { eraseAccount, findUser, setName } from '../../repositories/accounts.js';
import { blankMentionsOf } from '../../repositories/acrossClubs/mentions.js';
import { readPersonalData } from '../../repositories/acrossClubs/personalData.js';
import { deleteMailTo } from '../../repositories/outbox.js';
import { leaveEveryClub } from '../leaving.js';
import { demandPassword } from './passwords.js';
import { endSignIns } from './signIns.js';

export async function describeUser(call) {
  const user = await findUser(call, call.user.id);
  if (!user) throw notSignedIn();
  return user;
}

export async function rename(call, { name }) {
  await setName(call, call.user.id, name);
  return describeUser(call);
}

export async function personalDataFile(call) {
  const data = { madeAt: call.now, ...(await readPersonalData(call)) };
  return { filename: 'hatstand-data.json', content: JSON.stringify(data, null, 2) };
}

export async function closeAccount(steps, { password }) {
  await demandPassword(steps, password);
  await steps.transaction(async (call) => {
    const { id, email, verified } = call.user;
    await leaveEveryClub(call);
    await endSignIns(call, id);
    // An address that was never verified may be someone else's, and so may its mail.
    if (verified) await deleteMailTo(call, email);
    await blankMentionsOf(call, id);
    await eraseAccount(call, id);
  });
}
