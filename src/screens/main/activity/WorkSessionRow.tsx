import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_APPEARANCES} from '../../../components/appearances';
import {Avatar} from '../../../components/ui/Avatar';
import {Badge} from '../../../components/ui/Badge';
import {ListRow} from '../../../components/ui/ListRow';
import {useOpenWorkSession} from '../../../hooks/useOpenWorkSession';
import type {HistoryEntry} from '../../../hooks/useWorkSessionHistory';
import type {Tone} from '../../../theme';
import type {WorkSessionState} from '../../../types/api';
import {countCheckedRows} from '../../../utils/reports';

const STATE_TONES: Record<WorkSessionState, Tone> = {
  active: 'info',
  finished: 'neutral',
  shared: 'success',
};

function describeTotals(t: TFunction, {kind, summary}: HistoryEntry): string {
  const {exceptions = 0, missing = 0, notFound = 0} = summary;
  const count = countCheckedRows(summary);
  if (kind === 'reshelving') {
    return t('activity.inHouseUseCount', {count: count - notFound});
  }
  return [
    t('common.itemCount', {count}),
    exceptions > 0 && t('activity.exceptionCount', {count: exceptions}),
    missing > 0 && t('activity.missingCount', {count: missing}),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function WorkSessionRow({entry}: {entry: HistoryEntry}): ReactNode {
  const {t} = useTranslation();
  const openWorkSession = useOpenWorkSession();
  return (
    <ListRow
      title={t(`tasks.${entry.kind}`)}
      detail={[entry.location, describeTotals(t, entry)]
        .filter(Boolean)
        .join('\n')}
      leading={<Avatar {...TASK_APPEARANCES[entry.kind]} />}
      trailing={
        <Badge
          label={t(`activity.states.${entry.state}`)}
          tone={STATE_TONES[entry.state]}
        />
      }
      onPress={() => openWorkSession(entry)}
    />
  );
}
