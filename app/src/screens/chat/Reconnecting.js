import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useChatConnected } from '../../services/conversation';
import { colours, space } from '../../theme';

// A socket that opens as the app starts is not news.
const GRACE_MS = 700;

function Notice() {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="status" aria-live="polite">
      {overdue && (
        <View style={styles.notice}>
          <Icon name="sync" size={16} colour="gold" />
          <Text variant="label" colour="onNavy">
            Reconnecting
          </Text>
        </View>
      )}
    </View>
  );
}

/** A line for the foot of a page, while the socket is down. */
export const Reconnecting = () => (useChatConnected() ? null : <Notice />);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 6,
    backgroundColor: colours.night,
  },
});
