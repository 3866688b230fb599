import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ROUTING_APPEARANCES} from '../../../components/appearances';
import {Badge} from '../../../components/ui/Badge';
import {useStaffSession} from '../../../context/StaffSessionContext';
import type {HoldRequest} from '../../../types/api';
import {isPulledByAnotherUser} from '../../../utils/pullLists';

export function HoldBadges({hold}: {hold: HoldRequest}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  const showsDestination = hold.pulledByUserId === userId && !hold.cancelled;
  return (
    <>
      <Badge label={t(`pullLists.holdTypes.${hold.holdType}`)} />
      {hold.external && (
        <Badge
          label={t('pullLists.external')}
          tone="info"
          icon="swap-horizontal"
        />
      )}
      {hold.staffNote ? (
        <Badge
          label={t('pullLists.note')}
          tone="warning"
          icon="note-text-outline"
        />
      ) : null}
      {hold.circulationGroupName ? (
        <Badge
          label={hold.circulationGroupName}
          tone="info"
          icon="account-group-outline"
        />
      ) : null}
      {hold.cancelled && (
        <Badge
          label={t('pullLists.returnToShelf')}
          tone="error"
          icon="close-circle-outline"
        />
      )}
      {isPulledByAnotherUser(hold, userId) && (
        <Badge
          label={t('pullLists.pulledBy', {name: hold.pulledByName})}
          tone="success"
          icon="account-check-outline"
        />
      )}
      {showsDestination && (
        <Badge
          {...ROUTING_APPEARANCES[hold.routing]}
          label={t(`routing.banner.${hold.routing}`, {
            destination: hold.destination,
          })}
        />
      )}
    </>
  );
}
