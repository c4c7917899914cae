import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { space } from '../../../theme';

// An inverted list would run a browser's arrow keys, text selection and screen reader backwards. A reversed
// column starts at the bottom and keeps the page's order. Its offsets count down from zero.
export function Timeline({ ref, entries, renderEntry, top, startId, onMove, onNearTop }) {
  const scroller = useRef(null);
  const start = useRef(null);
  useImperativeHandle(ref, () => ({
    showLatest: () => scroller.current.scrollTo({ y: 0, animated: false }),
  }));
  useLayoutEffect(() => {
    start.current?.scrollIntoView({ block: 'nearest' });
  }, [startId]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distance = -contentOffset.y;
    onMove(distance);
    if (contentSize.height - distance < 2 * layoutMeasurement.height) onNearTop();
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      onScroll={onScroll}
      scrollEventThrottle={100}
      style={styles.scroller}
      contentContainerStyle={[styles.content, entries.length === 0 && layout.grow]}
    >
      {top}
      {entries.toReversed().map((entry) => (
        <View key={entry.id} ref={entry.id === startId ? start : null}>
          {renderEntry(entry)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, flexDirection: 'column-reverse', outlineOffset: -2 },
  content: { paddingBottom: space.md },
});
