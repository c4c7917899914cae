import { messageBody } from '#rules/schemas/chat.js';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { useChatConnected } from '../../../services/conversation';
import { colours, space } from '../../../theme';
import { charactersLeft, countdown } from '../words';
import { useKept } from './useKept';

const IN_BROWSER = Platform.OS === 'web';

// On a touch screen Enter starts a new line, and while a character is being composed it only finishes that.
const isSendKey = ({ key, shiftKey, isComposing }) =>
  IN_BROWSER &&
  key === 'Enter' &&
  !shiftKey &&
  !isComposing &&
  !window.matchMedia('(pointer: coarse)').matches;

export function Composer({ thread, onSend }) {
  const input = useRef(null);
  const connected = useChatConnected();
  const [draft = '', setDraft] = useKept('draft', thread.id, '');
  const { data: body, error } = messageBody.safeParse(draft);
  const problem = draft.trim() ? error?.issues[0].message : undefined;
  const note = countdown(charactersLeft(draft)) ?? problem;
  const isNews = thread.kind === 'announcements';
  const ready = connected && !error;

  function send() {
    onSend(body);
    setDraft('');
    input.current.focus();
  }

  // An announcement goes to every phone and inbox, so a stray Enter must not send half of one.
  function onKeyPress(event) {
    if (isNews || !isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (ready) send();
  }

  return (
    <>
      {note ? (
        <Text role="status" variant="meta" colour={problem ? 'bad' : 'quiet'} style={styles.note}>
          {note}
        </Text>
      ) : null}
      <View style={styles.bar}>
        <Input
          ref={input}
          multiline
          rows={IN_BROWSER ? 1 : undefined}
          aria-label="Message"
          placeholder={isNews ? 'Announce to everyone' : 'Write a message'}
          value={draft}
          invalid={problem}
          onChangeText={setDraft}
          onKeyPress={onKeyPress}
          style={styles.box}
          inputStyle={styles.text}
        />
        <IconButton filled icon="send" label="Send" disabled={!ready} onPress={send} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-end', fontWeight: '600' },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginHorizontal: -space.xs },
  box: { flex: 1, minHeight: space.touch, borderRadius: space.touch / 2, backgroundColor: colours.page },
  text: {
    maxHeight: 132,
    paddingHorizontal: space.lg,
    ...(IN_BROWSER && { fieldSizing: 'content', lineHeight: 22 }),
  },
});
