import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useThread } from '../../services/threads';

/** Session Detail's way into its thread. */
export function OpenThread({ session: { threadId, can } }) {
  const navigation = useNavigation();
  const unread = useThread(threadId).data?.unread;
  return (
    <Card rows>
      <Row
        icon="forum-outline"
        title="Open chat thread"
        subtitle={
          can.includes('register.take') ? 'Message everyone who is booked' : 'Ask a question, or share a lift'
        }
        right={unread > 0 && <Badge count={unread} />}
        onPress={() => navigation.navigate('Thread', { threadId }, { pop: true })}
      />
    </Card>
  );
}
