import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { memo, useDeferredValue, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View, VirtualizedList, type ScrollViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { remembered } from '@/utils/remembered';

import { AppText } from './AppText';
import { FoldedInLargeText } from './FoldedInLargeText';
import { Frame, type FrameProps } from './Frame';
import { Loaded, type QueryState } from './Loaded';
import { PhotoMarks } from './PhotoMark';
import { useNextPage, type Paging } from './useNextPage';

/** A paged query, or a plain one that gives an array. */
export interface ListQuery<Item> extends QueryState<{ pages: { items: Item[] }[] } | readonly Item[]>, Paging {}

interface ListPageProps<Item> extends FrameProps {
  query: ListQuery<Item>;
  /** Every row is drawn again when this is a new function. */
  row(item: Item, place: { first: boolean; last: boolean }): ReactNode;
  /** Neighbouring rows with the same heading share a card under it. */
  heading?(item: Item): string;
  /** Gives each row a card of its own. */
  separate?: boolean;
  /** No lines between the rows, as in a timeline. */
  seamless?: boolean;
  /** What a search box in the header holds. When it changes, the list returns to its best matches at the top. */
  searched?: string;
  /** How many rows are drawn before the rest, where they are taller or shorter than most. */
  rowsInView?: number;
  /** An `EmptyList`. */
  empty: ReactNode;
  /** What comes before the rows and scrolls with them, such as a summary card. */
  children?: ReactNode;
  /** In large text, `children` start as one row with these words, so that a record is in sight. */
  foldedTo?: string;
}

interface SliceProps<Item> extends Pick<ListPageProps<Item>, 'row' | 'seamless'> {
  item: Item;
  title?: string;
  first: boolean;
  last: boolean;
}

/** The next letter of a search often finds the same rows, as new objects. */
const sameSlice = (old: SliceProps<unknown>, next: SliceProps<unknown>) =>
  old.row === next.row && copyWithStructuralSharing(old, next) === old;

/** A row in its part of a card. Scrolling draws only the rows that are new. */
const Slice = memo(function Slice({ item, row, title, first, last, seamless }: SliceProps<unknown>) {
  const styles = useStyles();
  return (
    <>
      {title ? (
        <AppText role="heading" size="label" color="soft" strong style={styles.heading}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.slice, first && styles.first, last ? styles.last : seamless && styles.seamless]}>
        {row(item, { first, last })}
      </View>
    </>
  );
}, sameSlice);

/**
 * react-native-web reports a scroll once more, 100 ms after its end. A list that another screen has hidden by then
 * measures 0 in every way, and would draw only its top rows on return.
 */
const scrollView = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    // Every move is reported, as on a phone, so that the last report can be spared.
    scrollEventThrottle={1}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

const HEADINGS_KEPT = 500;
const countOf = (items: readonly unknown[]) => items.length;
const itemAt = <Item,>(items: readonly Item[], index: number) => items[index]!;

/**
 * A screen around a virtualised list that loads its next page as the end nears. FlashList would measure rows
 * while its screen is hidden under another, and can then come back blank; Legend List is hardly quicker.
 */
export function ListPage<Item extends { id: string }>({
  query,
  row,
  heading,
  separate,
  seamless,
  searched,
  rowsInView,
  empty,
  children,
  foldedTo,
  ...frame
}: ListPageProps<Item>) {
  const styles = useStyles();
  const screenful = rowsInView ?? (!children ? 12 : frame.tab ? 6 : 9);
  const { data, error } = query;
  const latest = useMemo(
    () => (!data || error ? [] : 'pages' in data ? data.pages.flatMap((page) => page.items) : data),
    [data, error],
  );
  // A keystroke refills the rows in view first, and those below them afterwards.
  const earlier = useDeferredValue(searched === undefined ? null : latest);
  const items =
    earlier && earlier !== latest
      ? latest.map((item, index) => (index >= screenful && earlier[index]) || item)
      : latest;
  const headingOf = useMemo(() => heading && remembered(heading, HEADINGS_KEPT), [heading]);
  const onEndReached = useNextPage(query, items.length);

  const list = useRef<VirtualizedList<Item>>(null);
  useEffect(() => {
    if (searched) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searched]);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const title = headingOf?.(item);
    const apart = (other?: Item) => separate || !other || headingOf?.(other) !== title;
    const [first, last] = [apart(items[index - 1]), apart(items[index + 1])];
    return <Slice item={item} row={row} title={first ? title : ''} first={first} last={last} seamless={seamless} />;
  }

  return (
    <PhotoMarks>
      <Frame {...frame}>
        {(header) => (
          <VirtualizedList
            ref={list}
            data={items}
            getItem={itemAt}
            getItemCount={countOf}
            // Each keystroke replaces every match, and refilling a row is quicker than making a new one.
            keyExtractor={(item, index) => (searched === undefined ? item.id : String(index))}
            renderItem={renderItem}
            renderScrollComponent={scrollView}
            ListHeaderComponent={
              <View>
                {header}
                <View style={[styles.gutter, styles.lead, !!children && styles.gap]}>
                  {foldedTo && children ? <FoldedInLargeText label={foldedTo}>{children}</FoldedInLargeText> : children}
                </View>
              </View>
            }
            ListEmptyComponent={
              <View style={[styles.gutter, styles.grow]}>
                <Loaded query={query}>{() => empty}</Loaded>
              </View>
            }
            ListFooterComponent={<View style={styles.foot} />}
            onEndReached={onEndReached}
            onEndReachedThreshold={1.5}
            initialNumToRender={screenful}
            windowSize={3}
            contentContainerStyle={styles.grow}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Frame>
    </PhotoMarks>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flexGrow: 1 },
  gutter: { paddingHorizontal: SPACE.gutter },
  lead: { gap: SPACE.md, paddingTop: SPACE.md },
  gap: { paddingBottom: SPACE.md },
  heading: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  slice: {
    marginHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { overflow: 'hidden', borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    overflow: 'hidden',
    marginBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  seamless: { borderBottomWidth: 0 },
  foot: { height: SPACE.xl },
}));
