import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemRow} from '../../../components/items/ItemRow';
import {CardList} from '../../../components/layout/CardList';
import {Screen, ScrollContent} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {QueryFallback} from '../../../components/states/QueryFallback';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useBranches} from '../../../context/BranchContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useReport} from '../../../hooks/useReport';
import type {ScreenProps} from '../../../navigation/types';
import type {ReportRow} from '../../../types/reports';
import {orderListsForDisplay} from '../../../utils/reports';
import {ReportChart} from './ReportChart';
import {createReportFile} from './reportFile';
import {ReportRowBadges} from './ReportRowBadges';
import {ReportRowSheet} from './ReportRowSheet';

export function ReportScreen({route}: ScreenProps<'Report'>): ReactNode {
  const {workSession} = route.params;
  const {t} = useTranslation();
  const formatters = useFormatters();
  const branchName = useBranches().getBranch(workSession.branchId).name;
  const {lists, archiveQuery, isProvisional, shareMutation} =
    useReport(workSession);
  const [openRow, setOpenRow] = useState<ReportRow>();
  const headerProps = {
    title: t(`report.titles.${workSession.kind}`),
    subtitle: `${formatters.formatDate(workSession.startedAt)} · ${workSession.location ?? branchName}`,
  };

  const sections = useMemo(
    () =>
      orderListsForDisplay(lists ?? []).map(({name, rows}) => ({
        title: t('common.titleWithCount', {
          title: t(`report.lists.${name}`),
          total: rows.length,
        }),
        rows,
      })),
    [lists, t],
  );

  if (!lists) {
    return (
      <Screen {...headerProps}>
        <ScrollContent>
          <QueryFallback
            query={archiveQuery}
            offlineTitle={t('offline.report')}
            offlineMessage={t('offline.connect')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const shareReport = (): void =>
    shareMutation.mutate(
      createReportFile(t, formatters, {
        workSession,
        branchName,
        lists,
        isProvisional,
      }),
    );
  return (
    <Screen
      {...headerProps}
      footerNotice={<ErrorNotice error={shareMutation.error} />}
      footer={
        <Button
          title={t('report.share')}
          icon="share-variant-outline"
          onPress={shareReport}
          isLoading={shareMutation.isPending}
          isExpanded
        />
      }>
      <CardList
        sections={sections}
        renderRow={row => (
          <ItemRow
            item={row.item}
            barcode={row.barcode}
            hasChevron
            onPress={() => setOpenRow(row)}>
            <ReportRowBadges row={row} />
          </ItemRow>
        )}
        header={
          <>
            {isProvisional && (
              <Notice
                tone="neutral"
                icon="sync"
                message={t('report.provisional')}
              />
            )}
            <LateExceptionsNotice />
            <ReportChart kind={workSession.kind} lists={lists} />
          </>
        }
        footer={
          sections.length === 0 && (
            <EmptyState
              icon="file-document-outline"
              title={t('report.empty')}
              message={t('report.emptyGuidance')}
            />
          )
        }
      />
      {openRow && (
        <ReportRowSheet row={openRow} onClose={() => setOpenRow(undefined)} />
      )}
    </Screen>
  );
}
