import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout } from '../../../components/layout';
import { space } from '../../../theme';

// A new message moves nothing for someone who is reading further up.
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 160 };

/**
 * A list that grows from the bottom, so that the latest of its `entries` stays above the keyboard. `top` goes
 * above the oldest. It scrolls to the one with `startId`. `onMove` is given the distance from the latest.
 */
export function Timeline({ ref, entries, renderEntry, top, startId, onMove, onNearTop }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => ({ showLatest: () => list.current.scrollToOffset({ offset: 0 }) }));

  const scrollTo = useEffectEvent((id) => {
    const index = entries.findIndex((entry) => entry.id === id);
    if (index > 0) list.current.scrollToIndex({ index, viewPosition: 1, animated: false });
  });
  useEffect(() => scrollTo(startId), [startId]);

  // An entry that has not been drawn has no known place, so this goes by the height of those that have.
  const scrollNear = ({ index, averageItemLength }) =>
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });

  return (
    <FlatList
      ref={list}
      inverted
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      ListFooterComponent={top}
      ListFooterComponentStyle={entries.length === 0 && layout.grow}
      initialNumToRender={20}
      maintainVisibleContentPosition={HOLD_PLACE}
      onScroll={({ nativeEvent }) => onMove(nativeEvent.contentOffset.y)}
      onScrollToIndexFailed={scrollNear}
      onEndReached={onNearTop}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.md },
});
