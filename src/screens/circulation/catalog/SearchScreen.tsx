import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {CardList} from '../../../components/layout/CardList';
import {ScrollContent} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {QueryFallback} from '../../../components/states/QueryFallback';
import {SkeletonRows} from '../../../components/states/SkeletonRows';
import {Button} from '../../../components/ui/Button';
import {FilterChips} from '../../../components/ui/FilterChips';
import {Notice} from '../../../components/ui/Notice';
import {
  SEARCH_DEBOUNCE_MS,
  SearchField,
} from '../../../components/ui/SearchField';
import {Column} from '../../../components/ui/Stack';
import {useCatalogSearch} from '../../../hooks/useCatalogSearch';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme';
import type {ItemFormat} from '../../../types/api';
import {itemFormatSchema} from '../../../types/apiSchemas';
import {CatalogRecordRow} from './CatalogRecordRow';

type ResultsProps = {
  queryText: string;
  format: ItemFormat | null;
  onClearFormat: () => void;
};

function SearchResults({
  queryText,
  format,
  onClearFormat,
}: ResultsProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useCatalogSearch(queryText, format);
  const pages = query.data?.pages ?? [];
  const [firstPage] = pages;

  if (isOnline && queryText === '') {
    return (
      <ScrollContent>
        <EmptyState
          {...TASK_APPEARANCES.catalogSearch}
          title={t('tasks.catalogSearch')}
          message={t('search.guidance')}
        />
      </ScrollContent>
    );
  }
  // The previous query's results stay during a search, but not its "No titles found".
  if (
    !isOnline ||
    !firstPage ||
    (query.isPlaceholderData && firstPage.records.length === 0)
  ) {
    return (
      <ScrollContent>
        <QueryFallback query={query} offlineTitle={t('offline.search')} />
      </ScrollContent>
    );
  }
  if (firstPage.records.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="magnify-close"
          title={t('search.noResults')}
          message={t('search.noResultsGuidance')}>
          {format && (
            <Button title={t('search.allFormats')} onPress={onClearFormat} />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }

  const records = pages.flatMap(page => page.records);
  const countTitle = firstPage.truncated
    ? t('search.bestResults', {total: firstPage.totalCount})
    : t('search.resultCount', {count: firstPage.totalCount});
  return (
    <CardList
      key={records[0]?.id}
      sections={records.map((record, index) => ({
        title: index === 0 ? countTitle : undefined,
        rows: [record],
      }))}
      renderRow={record => <CatalogRecordRow record={record} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
      footer={
        <>
          {query.isFetchingNextPage && <SkeletonRows />}
          <ErrorNotice
            error={query.error}
            onRetry={
              query.isFetchNextPageError ? query.fetchNextPage : query.refetch
            }
          />
          {firstPage.truncated && !query.hasNextPage && (
            <Notice
              tone="info"
              icon="information-outline"
              message={t('search.addWords')}
            />
          )}
        </>
      }
    />
  );
}

export function SearchScreen(): ReactNode {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [format, setFormat] = useState<ItemFormat | null>(null);
  const [queryText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const formatOptions = [
    {value: null, label: t('common.all')},
    ...itemFormatSchema.options.map(value => ({
      value,
      label: t(`search.formats.${value}`),
    })),
  ];

  return (
    <View style={styles.screen}>
      <Column style={styles.controls}>
        <SearchField
          label={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <FilterChips
          label={t('search.format')}
          options={formatOptions}
          selectedValue={format}
          onSelect={setFormat}
        />
      </Column>
      <SearchResults
        queryText={queryText}
        format={format}
        onClearFormat={() => setFormat(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  controls: {padding: spacing.lg, paddingBottom: spacing.xs},
});
