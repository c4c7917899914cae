import {
  fromNewest,
  newestPageOf,
  withChanges,
  withFrame,
  withOlder,
} from '../../../app/src/services/transcript';

const at = (position) => ({ id: `m${position}`, position, revision: position, body: `${position}` });
const page = (positions, counter, next = null) => ({ items: positions.map(at), counter, next });
const sent = (position) => ({ type: 'message', message: at(position) });
const deleted = (position, revision) => ({
  type: 'deleted',
  messageId: `m${position}`,
  revision,
  deletedAt: 'now',
});
const bodies = ({ items }) => items.map(({ body }) => body);

test('the counter follows frames only while none is missing, so catching up starts at the gap', () => {
  const held = [sent(2), sent(2), sent(4)].reduce(withFrame, fromNewest(undefined, page([1], 1)));
  expect(held.counter).toBe(2);
  expect(bodies(withChanges(held, page([3, 4], 4)))).toEqual(['4', '3', '2', '1']);
});

test('a page that was read before a deletion does not bring the text back', () => {
  const held = withFrame(fromNewest(undefined, page([2, 1], 2)), deleted(2, 3));
  expect(bodies(withChanges(held, page([2], 2)))).toEqual(['', '1']);
  expect(bodies(fromNewest(held, page([2, 1], 2)))).toEqual(['', '1']);
});

test('a deletion that passes an older page on its way is asked for again', () => {
  const held = withFrame(fromNewest(undefined, page([3], 3, '3')), deleted(1, 4));
  expect([bodies(held), held.counter]).toEqual([['3'], 4]);
  expect(withOlder(held, page([2, 1], 3)).counter).toBe(3);
});

test('a change to a message that is not held leaves no hole in the run', () => {
  const held = fromNewest(undefined, page([9, 8], 9, '8'));
  expect(bodies(withChanges(held, { items: [{ ...at(2), revision: 10 }], counter: 10 }))).toEqual(['9', '8']);
});

test('only the newest 50 messages are kept once a thread is closed', () => {
  const positions = Array.from({ length: 60 }, (_, index) => 60 - index);
  const { items, hasOlder } = newestPageOf(fromNewest(undefined, page(positions, 60)));
  expect([items[0].position, items.length, hasOlder]).toEqual([60, 50, true]);
});
