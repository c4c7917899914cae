// What a device holds of a thread: `{ items, hasOlder, counter }`. The items are an unbroken run, newest first,
// and reflect every change up to the counter. Pages and frames may arrive in any order, and more than once.
import { LIMITS } from '#rules/limits.js';

export function withMessages(transcript, messages) {
  const { items, hasOlder } = transcript;
  const oldest = hasOlder ? items.at(-1).position : 0;
  const byId = new Map(items.map((message) => [message.id, message]));
  for (const message of messages) {
    const isNews = message.revision > (byId.get(message.id)?.revision ?? 0);
    if (isNews && message.position >= oldest) byId.set(message.id, message);
  }
  return { ...transcript, items: [...byId.values()].sort((a, b) => b.position - a.position) };
}

/** Starts again from the newest page, keeping only what was heard while that was on its way. */
export function fromNewest(held, { items, next, counter }) {
  const later = held?.items.filter(({ revision }) => revision > counter) ?? [];
  return withMessages({ items, hasOlder: Boolean(next), counter }, later);
}

export const withChanges = (transcript, { items, counter }) => ({
  ...withMessages(transcript, items),
  counter,
});

// One of these may have been deleted while the page was on its way, so the counter goes back to the page's.
export const withOlder = (transcript, { items, next, counter }) => ({
  items: [...transcript.items, ...items],
  hasOlder: Boolean(next),
  counter: Math.min(transcript.counter, counter),
});

export const revisionOf = (frame) => (frame.message ?? frame).revision;

export function withFrame(transcript, frame) {
  const { items, counter } = transcript;
  const revision = revisionOf(frame);
  const emptied = (message) => ({ ...message, body: '', deletedAt: frame.deletedAt, revision });
  const changed = frame.message
    ? [frame.message]
    : items.filter(({ id }) => id === frame.messageId).map(emptied);
  return withChanges(transcript, { items: changed, counter: revision === counter + 1 ? revision : counter });
}

/** As much as is worth storing. */
export const newestPageOf = ({ items, hasOlder, counter }) => ({
  items: items.slice(0, LIMITS.usualPage),
  hasOlder: hasOlder || items.length > LIMITS.usualPage,
  counter,
});
