import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Initials } from '../components/Initials';
import { Tappable } from '../components/Tappable';
import { useAccount } from '../context/AccountContext';
import { colours, radius } from '../theme';

export function ProfileButton() {
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <Tappable onNavy label="Profile" onPress={() => navigation.navigate('Profile')} style={styles.button}>
      <Initials round id={user.id} name={user.name} size={36} style={styles.avatar} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 6, borderRadius: radius.round },
  avatar: { borderWidth: 1.5, borderColor: colours.quietOnNavy },
});
