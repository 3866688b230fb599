import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FORMAT_ICONS} from '../../../components/appearances';
import {LocationBadge, StatusBadge} from '../../../components/items/ItemBadges';
import {ItemRow} from '../../../components/items/ItemRow';
import {CardList} from '../../../components/layout/CardList';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {QueryFallback} from '../../../components/states/QueryFallback';
import {Avatar} from '../../../components/ui/Avatar';
import {Badge, BadgeRow} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {Notice} from '../../../components/ui/Notice';
import {Column, Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import {useApi} from '../../../context/StaffSessionContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ScreenProps} from '../../../navigation/types';
import type {CatalogRecordDetail, Item} from '../../../types/api';
import {groupElements} from '../../../utils/arrays';

function RecordCard({record}: {record: CatalogRecordDetail}): ReactNode {
  const {t} = useTranslation();
  const imprint = [record.publisher, record.publicationYear]
    .filter(Boolean)
    .join(', ');
  return (
    <Card>
      <Row gap="lg">
        <Avatar icon={FORMAT_ICONS[record.format]} size={56} />
        <Column gap="xs" isExpanded>
          <Text role="heading" variant="heading" selectable>
            {record.title}
          </Text>
          {record.author !== '' && (
            <Text color="secondaryText">{record.author}</Text>
          )}
        </Column>
      </Row>
      <BadgeRow>
        <Badge label={t(`item.formats.${record.format}`)} tone="info" />
        {imprint !== '' && <Badge label={imprint} />}
        {record.isbn !== null && <Badge label={`ISBN ${record.isbn}`} />}
      </BadgeRow>
    </Card>
  );
}

function CopyRow({item}: {item: Item}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <ItemRow item={item} barcode={item.barcode} detail={item.barcode}>
      <BadgeRow>
        <LocationBadge item={item} />
        <StatusBadge status={item.status} />
        {item.dueAt !== null && (
          <Badge
            label={t('item.due', {date: formatDate(item.dueAt)})}
            tone="info"
          />
        )}
      </BadgeRow>
    </ItemRow>
  );
}

export function CatalogRecordScreen({
  route,
}: ScreenProps<'CatalogRecord'>): ReactNode {
  const {recordId} = route.params;
  const {t} = useTranslation();
  const api = useApi();
  const {getBranch, selectedBranch} = useBranches();
  const query = useQuery({
    queryKey: ['catalogRecords', recordId],
    queryFn: () => api.getCatalogRecord(recordId),
  });
  const record = query.data;

  const sections = [
    ...groupElements(record?.items ?? [], item => item.branchId),
  ]
    .sort(
      ([leftId], [rightId]) =>
        Number(rightId === selectedBranch.id) -
        Number(leftId === selectedBranch.id),
    )
    .map(([branchId, rows]) => ({
      title: t('common.titleWithCount', {
        title: getBranch(branchId).name,
        total: rows.length,
      }),
      rows,
    }));

  return (
    <Screen title={t('search.recordTitle')}>
      {record ? (
        <CardList
          sections={sections}
          renderRow={item => <CopyRow item={item} />}
          onRefresh={query.refetch}
          header={
            <>
              <OfflineNotice message={t('offline.outdated')} />
              <RecordCard record={record} />
              {sections.length === 0 && (
                <Notice
                  tone="neutral"
                  icon="information-outline"
                  message={t('search.noCopies')}
                />
              )}
            </>
          }
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} offlineTitle={t('offline.search')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
