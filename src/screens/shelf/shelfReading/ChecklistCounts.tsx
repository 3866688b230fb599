import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_LIST_TONES} from '../../../components/appearances';
import {CountRow} from '../../../components/charts/CountRow';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import type {ChecklistState} from '../../../hooks/useChecklist';
import {sumNumbers} from '../../../utils/arrays';
import {listUncheckedItems, MARKS} from '../../../utils/shelfReading';
import {ItemListProgress} from '../ItemListProgress';

export function ChecklistCounts({
  workSession,
  download,
  checklist,
  scanLog,
}: ChecklistState): ReactNode {
  const {t} = useTranslation();
  const uncheckedCount = listUncheckedItems(checklist).length;
  const segments = MARKS.map(mark => ({
    label: t(`report.lists.${mark}`),
    count: scanLog.countBarcodes(mark),
    tone: REPORT_LIST_TONES[mark],
  }));
  return (
    <>
      <CountRow
        counts={[
          ...segments.map(segment => ({...segment, color: segment.tone})),
          {
            label: t('shelfReading.toCheck'),
            count: uncheckedCount,
            color: 'secondaryText',
          },
        ]}
      />
      <ProgressBar
        segments={segments}
        totalCount={
          sumNumbers(segments.map(({count}) => count)) + uncheckedCount
        }
      />
      <ItemListProgress
        download={download}
        expectedCount={workSession.shelfRange?.requestedCount}
      />
    </>
  );
}
