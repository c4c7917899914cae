import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useConnection } from '../context/AccountContext';
import { useClub } from '../context/ClubContext';
import { messagingService } from './messagingService';
import { keyOf, useClubQuery } from './queries';
import {
  fromNewest,
  newestPageOf,
  revisionOf,
  withChanges,
  withFrame,
  withMessages,
  withOlder,
} from './transcript';

const watchedPaths = new Set();

/** Whether this address is that of a thread on screen, whose pushes need no banner. */
export const isBeingWatched = (path) => watchedPaths.has(path);

/** One visit to a thread. It keeps the transcript in the club's cache, where refetching it means catching up. */
function createConversation(place) {
  const cache = place.connection.caches.of(place.clubId);
  // Not under /threads, which is refetched whenever anyone in the club writes.
  const path = `/messages/${place.threadId}`;
  const held = () => cache.client.getQueryData(keyOf({ path }));
  const change = (update, news) => held() && cache.client.setQueryData(keyOf({ path }), update(held(), news));
  const catchUp = () => cache.refetch(['messages']);
  // Names and blocks change without moving the counter, so a stored transcript is only shown, never built on.
  let isCurrent = false;

  async function read() {
    if (isCurrent && held()) {
      const changes = await messagingService.readChanges(place, held().counter);
      if (!changes.next) return withChanges(held(), changes);
    }
    const page = await messagingService.readMessages(place);
    isCurrent = true;
    return fromNewest(held(), page);
  }

  function hear(frame) {
    const isChange = frame.type === 'message' || frame.type === 'deleted';
    const isInStep = isChange && change(withFrame, frame)?.counter >= revisionOf(frame);
    if (!isInStep) catchUp();
  }

  return {
    path,
    read,

    watch() {
      const address = `/c/${place.clubId}/chat/${place.threadId}`;
      const leave = messagingService.join(place, hear);
      watchedPaths.add(address);
      return () => {
        watchedPaths.delete(address);
        leave();
      };
    },

    async readOlder() {
      const oldest = () => held()?.items.at(-1)?.position;
      const from = oldest();
      const page = await messagingService.readMessages(place, from);
      if (oldest() !== from) return;
      const isStale = page.counter < held().counter;
      change(withOlder, page);
      if (isStale) catchUp();
    },

    readAfresh() {
      isCurrent = false;
      return catchUp();
    },

    send: async (unsent) => void change(withMessages, [await messagingService.send(place, unsent)]),
    remove: async ({ id }) => void change(withMessages, [await messagingService.remove(place, id)]),

    end() {
      const { dataUpdatedAt: updatedAt, data } = cache.client.getQueryState(keyOf({ path })) ?? {};
      if (data) cache.client.setQueryData(keyOf({ path }), newestPageOf(data), { updatedAt });
    },
  };
}

/** A thread's messages, live while its screen is showing: `[query, { send, remove, readOlder, readAfresh }]`. */
export function useConversation(threadId) {
  const connection = useConnection();
  const clubId = useClub().id;
  const conversation = useMemo(
    () => createConversation({ connection, clubId, threadId }),
    [connection, clubId, threadId],
  );
  // Sharing compares by index, so one new message would make a copy of every other, and redraw it.
  const query = useClubQuery(conversation.path, { queryFn: conversation.read, structuralSharing: false });
  useFocusEffect(conversation.watch);
  useEffect(() => conversation.end, [conversation]);
  return [query, conversation];
}

export function useChatConnected() {
  const { subscribe, isConnected } = messagingService.linkOf(useConnection());
  return useSyncExternalStore(subscribe, isConnected);
}
