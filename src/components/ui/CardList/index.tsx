import type { JSX, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { RADII, SPACING, useTheme } from '../../../theme';
import { Divider } from '../Divider';

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Content above the card. It scrolls with the rows. */
  header: ReactNode;
  /** The card's first row. Its elements move apart, and wrap when they do not fit. */
  cardHeader: ReactNode;
  /** Content below the card. */
  footer?: ReactNode;
  onEndReached?(): void;
}

/** A scrolling page that ends in a card of virtualized rows. It fills a `ScreenLayout`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  cardHeader,
  footer,
  onEndReached,
}: CardListProps<Item>): JSX.Element {
  const { colors } = useTheme();
  const { screenMargin } = useBreakpoints();
  const cardStyle = [styles.card, { backgroundColor: colors.card, borderColor: colors.divider }];

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      windowSize={5}
      onEndReached={onEndReached}
      // The list extends over the screen's margins, so that it clips no shadow.
      style={[styles.list, { marginHorizontal: -screenMargin }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: screenMargin }]}
      ListHeaderComponent={
        <View style={styles.stack}>
          {header}
          <View style={[cardStyle, styles.cardTop]}>{cardHeader}</View>
        </View>
      }
      renderItem={({ item }) => (
        <View style={cardStyle}>
          <Divider />
          {renderItem(item)}
        </View>
      )}
      ListFooterComponent={
        <View style={styles.stack}>
          <View style={[cardStyle, styles.cardBottom]} />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACING.md },
  content: { paddingBottom: SPACING.md },
  stack: { gap: SPACING.md },
  card: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: SPACING.md },
  cardTop: {
    alignItems: 'center',
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.compact,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  cardBottom: {
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
    borderBottomWidth: 1,
    height: RADII.lg,
  },
});
