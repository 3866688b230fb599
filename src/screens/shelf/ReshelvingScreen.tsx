import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EXCEPTION_APPEARANCES,
  ROUTING_APPEARANCES,
  TASK_APPEARANCES,
} from '../../components/appearances';
import {ExceptionBadge} from '../../components/items/ItemBadges';
import {ItemSummary} from '../../components/items/ItemSummary';
import {RoutingBanner} from '../../components/items/RoutingBanner';
import {EarlierAlerts} from '../../components/scanner/EarlierAlerts';
import {Scanner} from '../../components/scanner/Scanner';
import {ScanResult} from '../../components/scanner/ScanResult';
import {ErrorNotice} from '../../components/states/ErrorNotice';
import {LateExceptionsNotice} from '../../components/sync/LateExceptionsNotice';
import {UnsentScansNotice} from '../../components/sync/UnsentScansNotice';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {Row} from '../../components/ui/Stack';
import {Text} from '../../components/ui/Text';
import {useBranches} from '../../context/BranchContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useReshelving} from '../../hooks/useReshelving';
import {useFinishWorkSession} from '../../hooks/useWorkSession';
import {describeUnknownBarcode} from '../../i18n/errorMessages';
import type {ScreenProps} from '../../navigation/types';
import type {Scan} from '../../types/operations';
import {getEffectiveLocation} from '../../utils/items';
import {PendingScanResult} from './PendingScanResult';

function ReshelvingResult({
  scan,
  branchId,
}: {
  scan: Scan;
  branchId: string;
}): ReactNode {
  const {t} = useTranslation();
  const {item, barcode, exceptionType} = scan;
  if (scan.result === 'notFound') {
    return (
      <Banner
        {...EXCEPTION_APPEARANCES.notInCatalog}
        title={t('errors.item_not_found')}
        detail={describeUnknownBarcode(t, barcode)}
      />
    );
  }
  if (!item) {
    return (
      <PendingScanResult scan={scan}>
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={t('reshelving.saved')}
          detail={barcode}
        />
      </PendingScanResult>
    );
  }
  if (exceptionType) {
    return (
      <>
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('reshelving.toDesk')}
        />
        <ItemSummary item={item}>
          <ExceptionBadge exceptionType={exceptionType} />
        </ItemSummary>
      </>
    );
  }
  return (
    <>
      {item.branchId === branchId ? (
        <Banner
          {...ROUTING_APPEARANCES.shelve}
          title={getEffectiveLocation(item)}
        />
      ) : (
        <RoutingBanner
          routing="shelve"
          destinationBranchId={item.branchId}
          item={item}
        />
      )}
      <ItemSummary item={item} />
    </>
  );
}

export function ReshelvingScreen({
  navigation,
  route,
}: ScreenProps<'Reshelving'>): ReactNode {
  const {branchId} = route.params;
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {getBranch} = useBranches();
  const {processor, scanLog, scanAlerts} = useReshelving(branchId);
  const {finishWorkSession, isFinishing, finishError} = useFinishWorkSession(
    {kind: 'reshelving', branchId},
    navigation.goBack,
  );
  const scan = processor.didLastScanFail ? undefined : scanLog.lastScan;
  const count = scanLog.countInHouseUses();

  return (
    <Scanner
      title={t('tasks.reshelving')}
      subtitle={getBranch(branchId).name}
      processor={processor}
      emptyState={
        scanLog.lastScan
          ? undefined
          : {
              ...TASK_APPEARANCES.reshelving,
              title: t('scanner.noItems'),
              message: t('reshelving.guidance'),
            }
      }
      notices={
        <>
          <EarlierAlerts
            scanAlerts={scanAlerts}
            currentScanId={scan?.id}
            describeAlert={({item, barcode}) => ({
              tone: 'warning',
              icon: 'alert-outline',
              title: t(item ? 'reshelving.toDesk' : 'errors.item_not_found'),
              detail: item?.title ?? barcode,
            })}
          />
          <UnsentScansNotice />
          <LateExceptionsNotice />
          <ErrorNotice error={finishError} />
        </>
      }
      footer={
        <>
          <Row
            accessible
            role="group"
            aria-label={t('activity.inHouseUseCount', {count})}
            gap="sm"
            isExpanded>
            <Text variant="display">{formatNumber(count)}</Text>
            <Text variant="detail" color="secondaryText">
              {t('reshelving.inHouseUses', {count})}
            </Text>
          </Row>
          <Row isExpanded>
            <Button
              title={t('common.done')}
              onPress={() => processor.runWhenIdle(finishWorkSession)}
              isLoading={isFinishing}
              isExpanded
            />
          </Row>
        </>
      }>
      {scan && (
        <ScanResult key={scan.id}>
          <ReshelvingResult scan={scan} branchId={branchId} />
        </ScanResult>
      )}
    </Scanner>
  );
}
