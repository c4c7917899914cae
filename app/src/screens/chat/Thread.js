import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePushOffer } from '../../components/usePushOffer';
import { useConversation } from '../../services/conversation';
import { useMarkRead, useThread } from '../../services/threads';
import { useForeground } from '../../utils/foreground';
import { useOnline } from '../../utils/online';
import { Reconnecting } from './Reconnecting';
import { Composer } from './thread/Composer';
import { MessageActions } from './thread/MessageActions';
import { Messages } from './thread/Messages';
import { MuteButton, SessionLink } from './thread/ThreadHeader';
import { useUnsent } from './thread/useUnsent';

function useReading({ id, unread, readTo }, counter, isAtLatest) {
  const { mutate } = useMarkRead(id);
  const isLooking = [useIsFocused(), useForeground(), useOnline(), isAtLatest].every(Boolean);
  const isOwed = isLooking && unread > 0 && counter > readTo;
  useEffect(() => {
    if (isOwed) mutate(counter);
  }, [isOwed, counter, mutate]);
}

function ThreadPage({ navigation, thread, transcript, conversation, isFresh }) {
  const timeline = useRef(null);
  const [away, setAway] = useState(false);
  const [chosenId, setChosenId] = useState(null);
  const unsent = useUnsent(thread.id, transcript.items, conversation);
  const offerPushes = usePushOffer();
  const mayPost = thread.can.includes('message.post');
  const chosen = [...unsent.items, ...transcript.items].find(
    ({ id, deletedAt }) => id === chosenId && !deletedAt,
  );
  useReading(thread, transcript.counter, isFresh && !away);

  const { id, title, muted } = thread;
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: () => <MuteButton threadId={id} muted={muted} /> });
  }, [navigation, id, title, muted]);

  function send(body) {
    unsent.add(body);
    timeline.current?.showLatest();
    offerPushes();
  }

  const footer = mayPost ? (
    <Composer thread={thread} onSend={send} />
  ) : (
    <Text colour="quiet" centre>
      Only the committee can post here
    </Text>
  );

  return (
    <Screen scroll={false} footer={footer}>
      {thread.subjectId && <SessionLink thread={thread} />}
      <Messages
        timeline={timeline}
        thread={thread}
        transcript={transcript}
        unsent={unsent.items}
        isFresh={isFresh}
        away={away}
        onAway={setAway}
        onChoose={setChosenId}
        onReadOlder={conversation.readOlder}
      />
      <Reconnecting />
      <MessageActions
        message={chosen}
        thread={thread}
        conversation={conversation}
        unsent={unsent}
        onClose={() => setChosenId(null)}
      />
    </Screen>
  );
}

export function Thread({ navigation, route }) {
  const threadQuery = useThread(route.params.threadId);
  const [transcriptQuery, conversation] = useConversation(route.params.threadId);
  const queries = [threadQuery, transcriptQuery];
  const isFresh = queries.every((query) => query.isFetchedAfterMount);
  return (
    <Loaded query={queries}>
      {(thread, transcript) => (
        <ThreadPage key={thread.id} {...{ navigation, thread, transcript, conversation, isFresh }} />
      )}
    </Loaded>
  );
}
