import { useEffect } from 'react';
import { useSnackbar } from '../../components/useSnackbar';
import { useConnection, useSignOutWarning } from '../../context/AccountContext';
import { CacheProvider } from '../../context/CacheProvider';
import { ClubContext, useClubs } from '../../context/ClubContext';
import { useLocalMarks } from '../../services/marks';
import { startSending } from '../../services/markSender';
import { isDisputedBy, useKeptRegisters, useWalkInNames } from '../../services/registers';
import { askBeforeClosing } from '../../utils/browserTabs';
import { counted } from '../../utils/words';
import { disputeWords, reasonWords, refusedWords } from './words';

/** What the snackbar says of the server's answer, and in what tone. */
function newsOf({ sent, refused, items }, userId) {
  if (refused.length > 0) {
    return [`${refusedWords(refused)}. ${reasonWords(refused.map(({ reason }) => reason))}`, { tone: 'bad' }];
  }
  const marked = new Set(sent.map(({ personRef }) => personRef));
  const disputed = items.find((line) => marked.has(line.personRef) && isDisputedBy(userId, line));
  const synced = `${counted(sent.length, 'mark')} synced for ${sent[0].title}`;
  return disputed ? [`${synced}. ${disputeWords(disputed, userId)}`] : [synced, { tone: 'good' }];
}

function Sending() {
  const connection = useConnection();
  const snackbar = useSnackbar();
  const { clubs, query } = useClubs();
  const { all, refused } = useLocalMarks();
  const myClubs = query.data && clubs;

  useEffect(
    () => startSending(connection, (answer) => snackbar(...newsOf(answer, connection.userId))),
    [connection, snackbar],
  );

  useEffect(() => {
    if (myClubs) connection.marks.forgetNamesOutside(myClubs.map(({ id }) => id));
  }, [connection, myClubs, refused.length]);

  const onlyInMemory = all.some(({ unstored }) => unstored);
  useEffect(() => (onlyInMemory ? askBeforeClosing() : undefined), [onlyInMemory]);

  useSignOutWarning(
    all.length > 0 &&
      `This device has ${counted(all.length, 'register mark')} that the club has not received. Signing out deletes what is unsent.`,
  );
  return null;
}

function Keeping() {
  useKeptRegisters();
  useWalkInNames();
  return null;
}

/** Sends the queue, and keeps the registers of each of my clubs on the device, whether or not it is ever opened. */
export function RegisterWorker() {
  const clubs = useClubs().clubs.filter(({ can }) => can.includes('register.take'));
  return (
    <>
      <Sending />
      {clubs.map((club) => (
        <ClubContext key={club.id} value={club}>
          <CacheProvider clubId={club.id}>
            <Keeping />
          </CacheProvider>
        </ClubContext>
      ))}
    </>
  );
}
