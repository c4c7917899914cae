import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { space } from '../theme';
import { HeaderBar } from './HeaderBar';

/** The header of a stacked screen. It names the club, so that nobody pays or posts in the wrong one. */
export function StackHeader({ navigation, back, options: { title, clubName, headerRight } }) {
  return (
    <HeaderBar>
      {back && <IconButton onNavy icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      <View style={[styles.words, !back && styles.inset]}>
        <Text
          heading
          aria-level={1}
          variant={clubName ? 'section' : 'headline'}
          colour="onNavy"
          numberOfLines={1}
        >
          {title}
        </Text>
        {clubName ? (
          <Text variant="meta" colour="quietOnNavy" numberOfLines={1}>
            {clubName}
          </Text>
        ) : null}
      </View>
      {headerRight?.()}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  inset: { paddingLeft: space.sm },
});
