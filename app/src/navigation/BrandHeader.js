import { StyleSheet, View } from 'react-native';
import { Emblem } from '../components/Emblem';
import { Text } from '../components/Text';
import { space } from '../theme';
import { HeaderBar } from './HeaderBar';
import { ProfileButton } from './ProfileButton';

/** The header while no club is open. */
export function BrandHeader() {
  return (
    <HeaderBar>
      <View style={styles.brand}>
        <Emblem size={40} />
        <Text heading aria-level={1} variant="headline" colour="onNavy">
          Hatstand
        </Text>
      </View>
      <ProfileButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: space.sm },
});
