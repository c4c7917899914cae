import { isValidElement, useContext, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { useOnline } from '../utils/online';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { layout } from './layout';
import { EndRoom, OfflineShown, Padded } from './screenContext';
import { SectionHeading } from './Section';
import { Spinner } from './Spinner';
import { usePullToRefresh } from './usePullToRefresh';
import { useQueryState } from './useQueryState';

const SCREENFUL = 14;

/** One entry for each item, which knows whether it opens or closes a run with the same heading. */
function entriesOf(items, sectionOf) {
  const headings = items.map((item) => sectionOf?.(item) ?? null);
  return items.map((item, index) => ({
    item,
    heading: headings[index],
    first: headings[index] !== headings[index - 1],
    last: headings[index] !== headings[index + 1],
  }));
}

/** Fetches pages until there is more to see, since a filter may leave nothing of the next one. */
function usePaging({ hasNextPage, isFetching, error, fetchNextPage, dataUpdatedAt } = {}, count) {
  const online = useOnline();
  const [seen, setSeen] = useState(0);
  const wanted = (count < SCREENFUL || count === seen) && hasNextPage && online && !isFetching && !error;
  useEffect(() => {
    if (wanted) fetchNextPage();
  }, [wanted, fetchNextPage, dataUpdatedAt]);
  return () => setSeen(count);
}

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Spinner label="Loading more" />;
  if (!query.isFetchNextPageError) return null;
  const retry = { label: 'Retry', needsNetwork: true, onPress: () => query.fetchNextPage() };
  return <Banner tone="bad" title="The rest didn't load" message={query.error.message} action={retry} />;
}

/**
 * A long list that draws only what is on screen, for `<Screen scroll={false}>` or `<Sheet fill>`.
 * - `query` is a list query: the list pages it, refreshes it and draws its states and offline bar.
 * - `items` is what to show, where that is not `query.data`, or where there is no query.
 * - `renderItem(item, index)` draws a Card. With `rows` it draws a Row, and the rows join into one card.
 *   `plain` is rows with no card or gutters, for a sheet.
 * - `sectionOf(item)` gives a heading. Neighbours with the same one go under it.
 * - `empty` holds an EmptyState's props. `header` and `footer` scroll with the list.
 * - `keyOf(item)` is the id unless given. Other props go to FlatList.
 */
export function List({
  query,
  items = query.data,
  renderItem,
  keyOf = (item) => item.id,
  sectionOf,
  rows,
  plain,
  empty,
  header,
  footer,
  ...rest
}) {
  const endRoom = useContext(EndRoom);
  const { instead, bar } = useQueryState(query ? [query] : [], { compact: plain });
  const refreshControl = usePullToRefresh(query && (() => query.refetch()));
  const onEndReached = usePaging(query, items?.length);

  const frameOf = ({ first, last }) => {
    if (plain) return null;
    return rows ? [styles.row, first ? styles.first : styles.divided, last && styles.last] : styles.card;
  };
  const renderEntry = ({ item: entry, index }) => (
    <>
      {entry.first && entry.heading ? (
        <SectionHeading
          title={entry.heading}
          style={[styles.heading, index > 0 && styles.laterHeading, plain && styles.inset]}
        />
      ) : null}
      <View style={frameOf(entry)}>{renderItem(entry.item, index)}</View>
    </>
  );
  const nothing = !empty || isValidElement(empty) ? empty : <EmptyState compact={plain} {...empty} />;

  return (
    <>
      {bar}
      <OfflineShown value={Boolean(query)}>
        <Padded value={!plain}>
          <FlatList
            data={instead ? [] : entriesOf(items, sectionOf)}
            renderItem={renderEntry}
            keyExtractor={(entry, index) => String(keyOf(entry.item, index))}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListEmptyComponent={
              <View style={layout.grow}>{instead ?? (!query?.isFetchingNextPage && nothing)}</View>
            }
            ListFooterComponent={
              <View style={styles.footer}>
                {query && <NextPage query={query} />}
                {!instead && footer}
              </View>
            }
            onEndReached={onEndReached}
            initialNumToRender={SCREENFUL}
            windowSize={7}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.list}
            contentContainerStyle={[
              layout.grow,
              layout.column,
              !plain && { padding: space.gutter, paddingBottom: space.gutter + endRoom },
            ]}
            {...rest}
          />
        </Padded>
      </OfflineShown>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, outlineOffset: -2 },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md },
  heading: { paddingBottom: space.sm },
  laterHeading: { paddingTop: space.md },
  inset: { paddingHorizontal: space.card },
  card: { paddingBottom: 10 },
  row: { overflow: 'hidden', backgroundColor: colours.card },
  divided: { borderTopWidth: 1, borderTopColor: colours.divider },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { marginBottom: 10, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
