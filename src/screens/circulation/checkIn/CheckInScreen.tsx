import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {ClearedStatusBadge} from '../../../components/items/ItemBadges';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {
  RoutingBanner,
  useDescribeRouting,
} from '../../../components/items/RoutingBanner';
import {EarlierAlerts} from '../../../components/scanner/EarlierAlerts';
import {Scanner} from '../../../components/scanner/Scanner';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {OfflineNotice} from '../../../components/states/OfflineNotice';
import {Button} from '../../../components/ui/Button';
import {useBranches} from '../../../context/BranchContext';
import {useCheckIn} from '../../../hooks/useCheckIn';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import type {ScreenProps} from '../../../navigation/types';

export function CheckInScreen({
  navigation,
  route,
}: ScreenProps<'CheckIn'>): ReactNode {
  const {branchId} = route.params;
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  const {processor, workSession, scanLog, scanAlerts} = useCheckIn(branchId);
  const describeRouting = useDescribeRouting();
  const {finishWorkSession, isFinishing, finishError} = useFinishWorkSession(
    {kind: 'checkIn', branchId},
    navigation.goBack,
  );
  const scan = processor.didLastScanFail ? undefined : scanLog.lastScan;

  return (
    <Scanner
      title={t('tasks.checkIn')}
      subtitle={getBranch(branchId).name}
      processor={processor}
      emptyState={
        workSession
          ? undefined
          : {
              ...TASK_APPEARANCES.checkIn,
              title: t('scanner.noItems'),
              message: t('checkIn.guidance'),
            }
      }
      notices={
        <>
          <EarlierAlerts
            scanAlerts={scanAlerts}
            currentScanId={scan?.id}
            describeAlert={alert => ({
              ...describeRouting(alert),
              detail: alert.item.title,
            })}
          />
          <OfflineNotice message={t('offline.checkIn')} />
          <ErrorNotice error={finishError} />
        </>
      }
      footer={
        workSession && (
          <>
            <Button
              title={t('checkIn.count', {
                count: scanLog.latestScansByBarcode.size,
              })}
              icon="format-list-bulleted"
              onPress={() =>
                processor.runWhenIdle(() =>
                  navigation.navigate('CheckedInList', {
                    workSessionId: workSession.id,
                  }),
                )
              }
              isSecondary
              isExpanded
            />
            <Button
              title={t('common.done')}
              onPress={() => processor.runWhenIdle(finishWorkSession)}
              isLoading={isFinishing}
              isExpanded
            />
          </>
        )
      }>
      {scan?.item && scan.checkIn && (
        <ScanResult key={scan.id}>
          <RoutingBanner {...scan.checkIn} item={scan.item} />
          <ItemSummary item={scan.item}>
            {scan.clearedStatus && (
              <ClearedStatusBadge clearedStatus={scan.clearedStatus} />
            )}
          </ItemSummary>
        </ScanResult>
      )}
    </Scanner>
  );
}
