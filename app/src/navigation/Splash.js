import { StyleSheet, View } from 'react-native';
import { Emblem } from '../components/Emblem';
import { colours } from '../theme';

export function Splash() {
  return (
    <View role="progressbar" aria-label="Opening Hatstand" style={styles.splash}>
      <Emblem size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.navy },
});
