import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { mailStrandedPushes } from '../../repositories/outbox.js';
import { wakeSweep } from '../live.js';
import { emptyLane } from './lane.js';

// A push holds 4,096 bytes, and a character can take six of them.
const MOST_CHARACTERS = 400;

function clip(text) {
  const characters = Array.from(text);
  return characters.length > MOST_CHARACTERS ? `${characters.slice(0, MOST_CHARACTERS - 1).join('')}…` : text;
}

const toPush = ({ id, token, platform, userId, club, words, expiresAt }, now) => ({
  id,
  token,
  platform,
  title: club.name,
  message: clip(`${words.title}\n${words.text.replace(/\n+/g, '\n')}`),
  about: { userId, clubId: club.id, path: words.path ?? `/c/${club.id}` },
  expiresAt,
  secondsLeft: Math.max(0, differenceInSeconds(expiresAt, now)),
});

export async function sendPushes(system, stopping) {
  const { push } = system.adapters;
  if (push) {
    await emptyLane(system, stopping, {
      lane: 'pushes',
      atOnce: push.atOnce,
      addressed: (call, rows) => rows.filter(({ token }) => token),
      send: (rows, signal) =>
        push.send(
          rows.map((row) => toPush(row, system.clock())),
          signal,
        ),
    });
  }
  await system.transaction(async (call) => {
    if (await mailStrandedPushes(call, Boolean(push))) await wakeSweep(call, 'mail');
  });
}
