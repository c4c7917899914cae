import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../components/AboveKeyboard';
import { Banner } from '../../components/Banner';
import { Rings } from '../../components/Hero';
import { Text } from '../../components/Text';
import { useWide } from '../../components/useWide';
import { colours, radius, shadows, space } from '../../theme';
import { useOnline } from '../../utils/online';
import { Brand, WideBrand } from './Brand';

/** The page of every screen on the way in: the emblem on navy, and a white card with `title` and `intro`. */
export function Doorway({ title, intro, compact = true, children }) {
  const wide = useWide();
  const online = useOnline();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <AboveKeyboard style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Rings />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, wide && styles.beside, { paddingBottom: space.xl + bottom }]}
      >
        {wide ? <WideBrand /> : <Brand compact={compact} />}
        <View style={styles.card}>
          <View style={styles.words}>
            <Text heading variant="title">
              {title}
            </Text>
            <Text colour="quiet">{intro}</Text>
          </View>
          {!online && (
            <Banner tone="waiting" icon="cloud-off-outline" message="You're offline. Connect to carry on." />
          )}
          {children}
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}

/** Parts a card's main action from the other ways on. */
export function Otherwise({ label, children }) {
  return (
    <View style={styles.otherwise}>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text centre variant="meta" style={styles.label}>
          {label}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: colours.navy },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: space.xl,
    columnGap: space.xxl,
    paddingTop: space.xl,
    paddingHorizontal: space.gutter,
  },
  beside: { flexDirection: 'row' },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: space.lg,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colours.card,
    ...shadows.raised,
  },
  words: { gap: space.xs },
  otherwise: { gap: space.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colours.divider },
  label: { flexShrink: 1 },
});
