import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeLink, type NoticeProps} from '../ui/Notice';
import {ScanResult} from './ScanResult';

type Props = {notices: (NoticeProps & {id: string})[]};

/** Shows the first of `notices` and collapses the others, so that the scan result stays in view. */
export function NoticeStack({notices}: Props): ReactNode {
  const {t} = useTranslation();
  const [expandedNoticeId, setExpandedNoticeId] = useState<string>();
  const visibleNotices =
    notices[0]?.id === expandedNoticeId ? notices : notices.slice(0, 1);
  const hiddenCount = notices.length - visibleNotices.length;
  return visibleNotices.map(({id, ...notice}) => (
    <ScanResult key={id}>
      <Notice {...notice}>
        {hiddenCount > 0 && (
          <NoticeLink
            tone={notice.tone}
            label={`+${hiddenCount}`}
            accessibleName={t('scanner.moreAlerts', {count: hiddenCount})}
            onPress={() => setExpandedNoticeId(id)}
          />
        )}
      </Notice>
    </ScanResult>
  ));
}
