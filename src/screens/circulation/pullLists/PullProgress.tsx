import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Notice} from '../../../components/ui/Notice';
import type {HoldCounts} from '../../../utils/pullLists';

type Props = {counts: HoldCounts};

export function AllPulledNotice({counts}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    counts.openCount > 0 &&
    counts.toPullCount === 0 && (
      <Notice
        tone="success"
        icon="check-all"
        message={t('pullLists.allPulled')}
      />
    )
  );
}

export function PullProgress({counts}: Props): ReactNode {
  return (
    <>
      <ProgressBar
        segments={[{tone: 'success', count: counts.pulledCount}]}
        totalCount={counts.openCount}
      />
      <AllPulledNotice counts={counts} />
    </>
  );
}
