import { localDay } from '#rules/dates.js';
import { readPeopleFile } from '../../peopleFile/read.js';
import { currentClub } from '../../repositories/clubs.js';
import { saveChildren } from '../../repositories/invitations.js';
import { logMemberChange } from '../clubLog.js';
import { sendInvitations } from '../invitations.js';
import { refreshInvitees } from '../pickers.js';
import { takeTurn } from '../seats.js';
import { planImport } from './plan.js';

const READ = { readOnly: true };

const reportOn = ({ dateQuestion, unusedColumns }, { people, problems, toSend }) => ({
  people,
  problems,
  invitations: toSend.length,
  dateQuestion,
  unusedColumns,
});

async function bringIn(call, file) {
  await takeTurn(call, 'member.manage');
  const plan = await planImport(call, file);
  if (plan.toSend.length > 0) await sendInvitations(call, plan.toSend);
  if (plan.toExtend.length > 0) {
    await saveChildren(call, plan.toExtend);
    await refreshInvitees(call, plan.toExtend);
  }
  const count = plan.people.filter(({ outcome }) => outcome === 'new').length;
  if (count > 0) await logMemberChange(call, { kind: 'people.imported', details: { count } });
  return reportOn(file, plan);
}

/** The file is read between transactions, so that it holds no connection and no lock. */
export async function importPeople(steps, bytes, { preview, dateOrder }) {
  const { timeZone } = await steps.transaction(currentClub, READ);
  const file = readPeopleFile(bytes, { today: localDay(steps.now, timeZone), dateOrder });
  return preview
    ? steps.transaction(async (call) => reportOn(file, await planImport(call, file)), READ)
    : steps.transaction((call) => bringIn(call, file), { once: true });
}
