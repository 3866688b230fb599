import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, type NoticeProps} from '../ui/Notice';
import {ScanResult} from './ScanResult';

type Props = {notices: (NoticeProps & {id: string})[]};

/** Shows the first of `notices` and collapses the others, so that the scan result stays in view. */
export function NoticeStack({notices}: Props): ReactNode {
  const {t} = useTranslation();
  const [expandedNoticeId, setExpandedNoticeId] = useState<string>();
  const [firstNotice] = notices;
  if (!firstNotice) {
    return null;
  }
  const visibleNotices =
    firstNotice.id === expandedNoticeId ? notices : [firstNotice];
  const hiddenCount = notices.length - visibleNotices.length;
  return (
    <>
      {visibleNotices.map(({id, ...notice}) => (
        <ScanResult key={id}>
          <Notice {...notice} />
        </ScanResult>
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="neutral"
          message={t('scanner.moreAlerts', {count: hiddenCount})}
          action={{
            label: t('sync.review'),
            onPress: () => setExpandedNoticeId(firstNotice.id),
          }}
        />
      )}
    </>
  );
}
