import {useIsFocused} from '@react-navigation/native';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';
import {CardList, type CardListRef} from '../../../components/layout/CardList';
import {Screen} from '../../../components/layout/Screen';
import {HeaderAction} from '../../../components/layout/ScreenHeader';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {LateExceptionsNotice} from '../../../components/sync/LateExceptionsNotice';
import {UnsentScansNotice} from '../../../components/sync/UnsentScansNotice';
import {Button} from '../../../components/ui/Button';
import {useChecklist} from '../../../hooks/useChecklist';
import {useFinishWorkSession} from '../../../hooks/useWorkSession';
import type {ScreenProps} from '../../../navigation/types';
import type {ShelfItem} from '../../../types/api';
import {ChecklistCounts} from './ChecklistCounts';
import {ChecklistRow, type MarkRequest} from './ChecklistRow';

export function ShelfReadingScreen({
  navigation,
  route,
}: ScreenProps<'ShelfReading'>): ReactNode {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const checklistState = useChecklist(route.params.workSessionId);
  const {
    workSession,
    checklist: {items, latestScansByBarcode},
    download,
    nextItem,
    markItem,
  } = checklistState;
  const {finishWorkSession, isFinishing, finishError} = useFinishWorkSession(
    workSession,
    () => navigation.replace('Report', {workSession}),
  );
  const [markError, setMarkError] = useState<Error>();
  const [isListLaidOut, setIsListLaidOut] = useState(false);
  const listRef = useRef<CardListRef<ShelfItem>>(null);
  const sections = useMemo(() => [{rows: items}], [items]);
  const nextIndex = nextItem && items.indexOf(nextItem);
  const isListChecked = download.itemList.isComplete && !nextItem;

  useEffect(() => {
    if (isFocused && isListLaidOut && nextIndex !== undefined) {
      listRef.current?.scrollToIndex({
        index: nextIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [isFocused, isListLaidOut, nextIndex, isMotionReduced]);

  const handleMark = useCallback(
    ({item, mark}: MarkRequest) =>
      markItem(item, mark).then(() => setMarkError(undefined), setMarkError),
    [markItem],
  );

  const renderRow = (item: ShelfItem): ReactNode => {
    const scan = latestScansByBarcode.get(item.barcode);
    return (
      <ChecklistRow
        item={item}
        result={scan?.result}
        wasMissing={scan?.clearedStatus === 'missing'}
        isNext={item === nextItem}
        onMark={handleMark}
      />
    );
  };

  return (
    <Screen
      title={t('tasks.shelfReading')}
      subtitle={workSession.location}
      actions={
        !isListChecked && (
          <HeaderAction
            title={t('common.finish')}
            onPress={finishWorkSession}
          />
        )
      }
      toolbar={<ChecklistCounts {...checklistState} />}
      footerNotice={
        <>
          <UnsentScansNotice />
          <LateExceptionsNotice />
          <ErrorNotice error={markError ?? finishError} />
        </>
      }
      footer={
        isListChecked ? (
          <Button
            title={t('common.finish')}
            icon="check"
            onPress={finishWorkSession}
            isLoading={isFinishing}
            isExpanded
          />
        ) : (
          <Button
            title={t('shelfReading.scanItems')}
            icon="barcode-scan"
            onPress={() =>
              navigation.navigate('ShelfReadingScanner', route.params)
            }
            isExpanded
          />
        )
      }>
      <CardList
        ref={listRef}
        sections={sections}
        renderRow={renderRow}
        onLoad={() => setIsListLaidOut(true)}
        footer={
          isListChecked &&
          items.length === 0 && (
            <EmptyState
              icon="bookshelf"
              title={t('shelfReading.empty')}
              message={t('shelfReading.emptyGuidance')}
            />
          )
        }
      />
    </Screen>
  );
}
