import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useClub } from '../context/ClubContext';
import { colours, radius, space } from '../theme';
import { useFrame } from './FrameContext';
import { mayOpen } from './mayOpen';

function TabButton({ title, icon, count, selected, rail, onPress }) {
  const ink = selected ? 'navy' : 'quiet';
  return (
    <Tappable
      role="tab"
      label={count ? `${title}, ${count} unread` : title}
      aria-selected={selected}
      onPress={onPress}
      style={rail ? [styles.railTab, selected && styles.railSelected] : styles.tab}
    >
      <View style={[styles.icon, rail && styles.railIcon, selected && styles.selectedIcon]}>
        <Icon name={icon} colour={selected ? 'gold' : 'quiet'} />
        {!rail && <Badge count={count} style={styles.badge} />}
      </View>
      <Text
        variant={rail ? 'cardTitle' : 'pill'}
        colour={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={rail && styles.railTitle}
      >
        {title}
      </Text>
      {rail && <Badge count={count} />}
    </Tappable>
  );
}

/** The tabs that this role may open: a bar along the bottom, or a `rail` down the left. */
export function TabBar({ tabs, rail, state, navigation, insets }) {
  const club = useClub();
  const { whereabouts } = useFrame();
  const showing = state.routes[state.index].name;
  const offered = tabs.filter((tab) => mayOpen(tab, club));
  const returnTo = offered.find((tab) => tab.name === showing)?.name;

  useEffect(() => whereabouts.showTab(club.id, returnTo), [whereabouts, club.id, returnTo]);

  function choose(name) {
    const target = state.routes.find((route) => route.name === name).key;
    // A list that uses useScrollToTop listens for this.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  const edges = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: rail ? 0 : insets.right,
  };
  return (
    <View role="navigation" style={[rail ? styles.rail : styles.bar, edges]}>
      <View role="tablist" style={rail ? styles.column : styles.row}>
        {offered.map(({ name, title, icon, badge }) => (
          <TabButton
            key={name}
            title={title}
            icon={icon}
            count={badge?.(club)}
            selected={name === showing}
            rail={rail}
            onPress={() => choose(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  rail: { borderRightWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  row: { flexDirection: 'row', minHeight: space.tabBar },
  column: { gap: space.xs, width: 224, padding: space.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    outlineOffset: -2,
  },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
  },
  railSelected: { backgroundColor: colours.tint },
  railTitle: { flex: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', width: 52, height: 30, borderRadius: radius.round },
  railIcon: { width: 36, height: 36, borderRadius: radius.input },
  selectedIcon: { backgroundColor: colours.navy },
  badge: { position: 'absolute', top: -5, left: 30 },
});
