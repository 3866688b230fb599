import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Notice} from '../../../components/ui/Notice';
import type {HoldCounts} from '../../../utils/pullLists';

export function PullProgress({counts}: {counts: HoldCounts}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ProgressBar
        segments={[{tone: 'success', count: counts.pulled}]}
        totalCount={counts.open}
      />
      {counts.open > 0 && counts.toPull === 0 && (
        <Notice
          tone="success"
          icon="check-all"
          message={t('pullLists.allPulled')}
        />
      )}
    </>
  );
}
