import AsyncStorage from '@react-native-async-storage/async-storage';
import { useKeepAwake } from 'expo-keep-awake';
import { setUpRegister } from '../../support/registers';
import { openAs, press, restart, see, server, setAppState, setOffline, waitFor } from '../phone';

const storedMarks = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.mark.'));
const reaches = (onServer, marks) => waitFor(async () => expect(await onServer()).toEqual(marks));

test('three marks taken offline outlast a restart, and move from local to synced', async () => {
  const { coach, path, onServer } = await setUpRegister(server);
  await openAs(coach);
  await see('Take Register');
  await setOffline(true);
  await restart();

  await press('Take Register');
  for (const name of ['Ada', 'Ben', 'Cy']) await press(`Present: ${name}`);
  await press('Save');
  await restart(path);
  expect(await see(/^Local$/)).toHaveLength(3);
  expect(await onServer()).toEqual({});

  await setOffline(false);
  expect(await see(/^Synced$/)).toHaveLength(3);
  expect(await onServer()).toEqual({ Ada: 'present', Ben: 'present', Cy: 'present' });
});

test('the register asks to keep the screen awake, and a phone locked without Save still sends it', async () => {
  const { coach, onServer } = await setUpRegister(server);
  await openAs(coach);
  await see('Take Register');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('Take Register');
  await press('Late: Ben');
  expect(useKeepAwake).toHaveBeenCalled();

  await setAppState('background');
  await reaches(onServer, { Ben: 'late' });
  await setAppState('active');
});

test('a mark that a full phone could not store is stored by Save once there is room', async () => {
  const { coach, path } = await setUpRegister(server);
  await openAs(coach, path);
  await see('Ada');
  await setOffline(true);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await press('Late: Ben').finally(() => AsyncStorage.multiSet.mockImplementation(write));
  await see("This device can't store your marks");

  await press('Save');
  await see(/^Local$/);
  expect(await storedMarks()).toHaveLength(1);
});

// Never change this text to suit a later format: phones that skip releases still hold it.
const versionOne = ({ club, session }, person, mark, takenAt, refused = 'null') =>
  `{"version":1,"syncState":"local","refused":${refused},"clubId":"${club.id}","clubName":"Riverside Juniors",` +
  `"sessionId":"${session.id}","title":"Nets","personRef":"${person.id}","name":"${person.name}",` +
  `"mark":"${mark}","takenAt":"${takenAt}"}`;

test('a stored version 1 queue is sent at start, and what cannot be read is left alone', async () => {
  const made = await setUpRegister(server);
  const [ada, ben, cy] = made.children;
  const keyOf = (name) => `hatstand.${made.coach.id}.mark.${name}`;
  await AsyncStorage.multiSet([
    [keyOf('1-1-1-1'), versionOne(made, ada, 'late', '2025-01-07T17:40:00.000Z')],
    [keyOf('2-2-2-2'), versionOne(made, ada, 'absent', '2025-01-07T17:31:00.000Z')],
    [keyOf('torn'), '{"version":1,"syncSta'],
    [keyOf('newer'), '{"version":99}'],
    [keyOf('3-3-3-3'), versionOne(made, ben, 'present', '2025-01-07T17:32:00.000Z')],
    [
      keyOf('refused'),
      versionOne(made, cy, 'present', '2025-01-07T17:33:00.000Z', '"The session was cancelled"'),
    ],
  ]);
  await openAs(made.coach);

  await see('2 marks synced');
  await see('The session was cancelled');
  expect(await made.onServer()).toEqual({ Ada: 'late', Ben: 'present' });
  expect(await storedMarks()).toEqual(['torn', 'newer', 'refused'].map(keyOf));
});
