import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncState} from '../../hooks/useSyncState';
import {ExceptionBadge} from '../items/ItemBadges';
import {ItemRow} from '../items/ItemRow';
import {ErrorNotice} from '../states/ErrorNotice';
import {BadgeRow} from '../ui/Badge';
import {Button} from '../ui/Button';
import {ListCard} from '../ui/Card';
import {Notice} from '../ui/Notice';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';

/** The sheet is not virtualized. Further exceptions follow once these are reviewed. */
const MAX_REVIEW_COUNT = 100;

/** Lists the exceptions that were first known at sync, until the user has reviewed them. */
export function LateExceptionsNotice(): ReactNode {
  const {t} = useTranslation();
  const {operations} = useSyncState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = operations.lateExceptionScans.size;
  const scans = isSheetOpen
    ? [...operations.lateExceptionScans.values()].slice(0, MAX_REVIEW_COUNT)
    : [];
  const reviewMutation = useMutation({
    mutationFn: () =>
      operations.saveOperations(
        scans.map(scan => ({...scan, hasLateException: false})),
      ),
    onSuccess: () => setIsSheetOpen(false),
  });

  if (count === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={t('sync.lateExceptions', {count})}
        action={{label: t('sync.review'), onPress: () => setIsSheetOpen(true)}}
      />
      {isSheetOpen && (
        <Sheet
          title={t('sync.lateExceptionsTitle')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              title={t('sync.lateExceptionsDone')}
              onPress={reviewMutation.mutate}
              isLoading={reviewMutation.isPending}
              isExpanded
            />
          }>
          <Text color="secondaryText">{t('sync.lateExceptionsMessage')}</Text>
          <ErrorNotice error={reviewMutation.error} />
          <ListCard>
            {scans.map(({id, item, barcode, exceptionType}) => (
              <ItemRow key={id} item={item} barcode={barcode}>
                <BadgeRow>
                  {exceptionType && (
                    <ExceptionBadge exceptionType={exceptionType} />
                  )}
                </BadgeRow>
              </ItemRow>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
