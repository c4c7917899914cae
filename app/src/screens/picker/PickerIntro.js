import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { space } from '../../theme';

export function PickerIntro({ clubCount, invited }) {
  const { user } = useAccount();

  if (clubCount === 0) {
    const message = invited
      ? "Accept an invitation below, or enter a club's join code."
      : `Enter your club's join code, or ask its committee to invite ${user.email}. Invitations appear here.`;
    return <EmptyState title="You're not in any club yet" message={message} style={styles.none} />;
  }
  return (
    <View style={styles.some}>
      <Text heading variant="title">
        Your clubs
      </Text>
      <Text colour="quiet">Choose one to open. You can switch at any time from the top of the screen.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  none: { flexGrow: 0, paddingTop: space.xl, paddingBottom: space.md },
  some: { gap: space.xs, paddingVertical: space.xs },
});
