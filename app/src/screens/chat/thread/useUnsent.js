import { useEffect, useMemo, useState } from 'react';
import { useSnackbar } from '../../../components/useSnackbar';
import { useAccount } from '../../../context/AccountContext';
import { uniqueKey } from '../../../utils/uniqueKey';
import { useKept } from './useKept';

const NONE = [];

/**
 * The person's messages that the thread does not hold yet, newest first, each with a `state` of sending or
 * failed. One stays on the device until it is among the `saved`, or is discarded.
 */
export function useUnsent(threadId, saved, conversation) {
  const userId = useAccount().user.id;
  const snackbar = useSnackbar();
  const [kept = NONE, setKept] = useKept('unsent', threadId, NONE);
  const [sending, setSending] = useState(NONE);

  const waiting = useMemo(
    () =>
      kept.filter(
        ({ clientId }) =>
          !saved.some((message) => message.clientId === clientId && message.authorId === userId),
      ),
    [kept, saved, userId],
  );
  useEffect(() => {
    const arrived = kept.filter((message) => !waiting.includes(message));
    if (arrived.length > 0) setKept((all) => all.filter((message) => !arrived.includes(message)));
  }, [kept, waiting, setKept]);

  const discard = ({ clientId }) => setKept((all) => all.filter((message) => message.clientId !== clientId));

  async function send({ clientId, body }) {
    setSending((ids) => [...ids, clientId]);
    try {
      await conversation.send({ clientId, body });
      return true;
    } catch (error) {
      snackbar(error.message, { tone: 'bad' });
      setSending((ids) => ids.filter((id) => id !== clientId));
      return false;
    }
  }

  return {
    items: waiting.map((message) => ({
      ...message,
      id: message.clientId,
      authorId: userId,
      state: sending.includes(message.clientId) ? 'sending' : 'failed',
    })),
    discard,

    add(body) {
      const message = { clientId: uniqueKey(), body, sentAt: new Date().toISOString() };
      setKept((all = NONE) => [message, ...all]);
      send(message);
    },

    // The first try may have been saved long ago, further back than the messages on screen.
    async retry(message) {
      if (await send(message)) discard(message);
    },
  };
}
