import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Fab } from './Fab';
import { layout } from './layout';
import { EndRoom, Padded } from './screenContext';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * A page. Its children scroll in a readable column with gutters and gaps, clear of the keyboard.
 * - `scroll={false}` gives the whole page to a child that scrolls itself, such as a List.
 * - `hero` scrolls above the column at full width. `top` stays put, for a search field or chips.
 * - `footer` stays at the bottom, for the main action. `fab` holds a Fab's props.
 * - `onRefresh` turns on pull to refresh.
 */
export function Screen({ scroll = true, hero, top, footer, fab, onRefresh, style, children }) {
  const { left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const homeBar = footer ? 0 : bottom;
  const endRoom = homeBar + (fab ? space.fab + space.gutter : 0);

  return (
    <AboveKeyboard spare={bottom} style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      {top ? (
        <View style={styles.top}>
          <View style={[layout.column, styles.bar]}>{top}</View>
        </View>
      ) : null}
      <View style={layout.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.scroller}
            contentContainerStyle={[layout.grow, { paddingBottom: endRoom }]}
          >
            {hero}
            <View style={[layout.grow, layout.column, layout.padded, style]}>
              <Padded value>{children}</Padded>
            </View>
          </ScrollView>
        ) : (
          <EndRoom value={endRoom}>{children}</EndRoom>
        )}
        {fab ? <Fab bottom={homeBar} {...fab} /> : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[layout.column, styles.bar]}>{footer}</View>
        </View>
      ) : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colours.page },
  scroller: { flex: 1, outlineOffset: -2 },
  top: { borderBottomWidth: 1, borderBottomColor: colours.divider, backgroundColor: colours.card },
  footer: { borderTopWidth: 1, borderTopColor: colours.divider, backgroundColor: colours.card },
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: 10 },
});
