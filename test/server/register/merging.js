import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addSession, enrol } from '../../support/people.js';
import { markAll, readLines, sendMarks, setUpRegister } from '../../support/registers.js';

const MARKS = ['absent', 'late', 'present'];

export default function merging(server) {
  const minutes = (count) => server.clock.after({ minutes: count });

  test('the later takenAt wins person by person, whichever arrives first', async () => {
    const { club, coach, session, children, onServer } = await setUpRegister(server);
    const [ada, ben] = children;
    await sendMarks(coach, session, [
      [ada, 'late', minutes(-1)],
      [ben, 'late', minutes(-9)],
    ]);
    await markAll(club.founder, session, children, 'present', minutes(-5));
    assert.deepEqual(await onServer(), { Ada: 'late', Ben: 'present', Cy: 'present' });
  });

  test('sending twice, even at once, changes nothing', async () => {
    const { coach, session, children } = await setUpRegister(server);
    const send = markAll.bind(null, coach, session, children, 'present', minutes(-1));
    const [first] = await Promise.all([send(), send(), send()]);
    assert.deepEqual(await send(), first);
    assert.equal(
      (await server.sql`select from attendance_records where session_id = ${session.id}`).length,
      3,
    );
  });

  test('a takenAt in the future counts as its first arrival, so no resend overturns a correction', async () => {
    const { club, coach, session, sister, onServer } = await setUpRegister(server);
    const fromFastClock = markAll.bind(null, coach, session, [sister], 'absent', minutes(60));
    const { items } = await fromFastClock();
    assert.ok(items.at(-1).takenAt <= minutes(0));

    server.clock.advance({ minutes: 1 });
    await markAll(club.founder, session, [sister], 'late');
    for (const wait of [{ minutes: 1 }, { hours: 2 }]) {
      server.clock.advance(wait);
      await fromFastClock();
      assert.deepEqual(await onServer(), { 'Zoë Møller': 'late' });
    }
  });

  test('a clock that is centuries out loses no mark', async () => {
    const { coach, session, children, onServer } = await setUpRegister(server);
    await sendMarks(coach, session, [
      [children[0], 'late', '9999-12-31T23:59:59Z'],
      [children[1], 'present', '1601-01-01T00:00:00Z'],
    ]);
    assert.deepEqual(await onServer(), { Ada: 'late', Ben: 'present' });
    for (const unstorable of ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-01:00']) {
      await assert.rejects(markAll(coach, session, children, 'late', unstorable), { status: 400 });
    }
  });

  test('of two marks that arrive together from a fast clock, the later one still wins', async () => {
    const { coach, session, children, onServer } = await setUpRegister(server);
    await sendMarks(coach, session, [
      [children[0], 'absent', minutes(61)],
      [children[0], 'present', minutes(60)],
    ]);
    assert.deepEqual(await onServer(), { Ada: 'absent' });
  });

  test("a mark that overturns someone else's absent names them until they agree", async () => {
    const { club, coach, session, children } = await setUpRegister(server);
    const [ada, ben, cy] = children;
    const overturned = async () => (await readLines(coach, session)).map((line) => line.overturned);
    await markAll(club.founder, session, [ada, cy], 'present', minutes(-2));
    await markAll(coach, session, [ada, ben], 'absent', minutes(-5));
    await markAll(coach, session, [ben, cy], 'late', minutes(-4));
    assert.deepEqual(await overturned(), [{ takenBy: coach.id, takenByName: 'Dan Whitlock' }, null, null]);

    await markAll(coach, session, [ada], 'present');
    assert.deepEqual(await overturned(), [null, null, null]);
  });

  test('marks from three devices, in any order and with repeats, end in the same register', async () => {
    const { club, coach, children } = await setUpRegister(server);
    const devices = [coach, club.founder, await enrol(club, 'committee')];
    // So few times that many marks tie.
    const times = [-3, -2, -1].map(minutes);
    const tap = fc.tuple(fc.nat(2), fc.constantFrom(...MARKS), fc.constantFrom(...times));
    const batch = fc.record({ device: fc.nat(2), taps: fc.array(tap, { minLength: 1, maxLength: 4 }) });
    const histories = fc.array(batch, { minLength: 3, maxLength: 6 }).chain((batches) => {
      const singles = batches.flatMap(({ device, taps }) => taps.map((each) => ({ device, taps: [each] })));
      const repeated = [...batches, ...singles];
      return fc.tuple(fc.constant(batches), fc.shuffledSubarray(repeated, { minLength: repeated.length }));
    });

    async function registerAfter(batches) {
      const session = await addSession(club, { coachId: coach.id });
      for (const { device, taps } of batches) {
        await sendMarks(
          devices[device],
          session,
          taps.map(([child, ...rest]) => [children[child], ...rest]),
        );
      }
      return readLines(coach, session);
    }

    const property = fc.asyncProperty(histories, async ([batches, jumbled]) => {
      const lines = await registerAfter(batches);
      assert.deepEqual(await registerAfter(jumbled), lines);

      const inOrder = batches
        .flatMap(({ taps }) => taps)
        .map(([child, mark, time]) => [time, mark, child])
        .sort();
      const winners = new Map(inOrder.map(([time, mark, child]) => [children[child].id, [time, mark]]));
      assert.deepEqual(new Map(lines.map((line) => [line.personRef, [line.takenAt, line.mark]])), winners);
    });
    await fc.assert(property, { seed: Number(process.env.SEED ?? 6), numRuns: 20 });
  });
}
