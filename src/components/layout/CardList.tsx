import {useTheme} from '@rneui/themed';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, type Ref, useMemo, useState} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {CardSegment} from '../ui/Card';
import {SectionTitle} from '../ui/Section';
import {Column} from '../ui/Stack';
import {pageStyles} from './Screen';

export type CardListSection<Row> = {title?: string; rows: readonly Row[]};
type Entry<Row> =
  | {type: 'title'; title: string}
  | {type: 'row'; row: Row; isFirst: boolean; isLast: boolean};
export type CardListRef<Row> = FlashListRef<Entry<Row>>;

type Props<Row> = {
  ref?: Ref<CardListRef<Row>>;
  sections: readonly CardListSection<Row>[];
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  onLoad?: () => void;
};

function createEntries<Row>({title, rows}: CardListSection<Row>): Entry<Row>[] {
  const rowEntries = rows.map((row, index): Entry<Row> => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return title ? [{type: 'title', title}, ...rowEntries] : rowEntries;
}

/** A virtualized page on which each section is a card of rows. */
export function CardList<Row>({
  sections,
  renderRow,
  header,
  footer,
  onRefresh,
  ...listProps
}: Props<Row>): ReactNode {
  const {colors} = useTheme().theme;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const entries = useMemo(() => sections.flatMap(createEntries), [sections]);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };

  return (
    <FlashList
      {...listProps}
      tabIndex={0}
      data={entries}
      getItemType={entry => entry.type}
      renderItem={({item: entry}) =>
        entry.type === 'title' ? (
          <View style={styles.title}>
            <SectionTitle title={entry.title} />
          </View>
        ) : (
          <View style={entry.isLast && styles.spaced}>
            <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
              {renderRow(entry.row)}
            </CardSegment>
          </View>
        )
      }
      ListHeaderComponent={
        header ? <Column style={styles.spaced}>{header}</Column> : null
      }
      ListFooterComponent={<Column>{footer}</Column>}
      contentContainerStyle={pageStyles.padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            colors={[colors.primary]}
            tintColor={colors.secondaryText}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: {paddingBottom: spacing.sm},
  spaced: {paddingBottom: spacing.md},
});
