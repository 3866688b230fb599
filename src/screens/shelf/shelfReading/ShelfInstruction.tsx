import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/ui/Notice';
import {Column} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {describeUnknownBarcode} from '../../../i18n/errorMessages';
import type {Item, ItemNeighbors} from '../../../types/api';
import type {Scan} from '../../../types/operations';
import {formatCallNumber, getEffectiveLocation} from '../../../utils/items';
import type {ShelfAction} from '../../../utils/shelfReading';
import {ShelfDrawing} from './ShelfDrawing';

type Props = {
  scan: Scan;
  action: ShelfAction;
  needsReshelving: boolean;
  neighbors: ItemNeighbors | undefined;
};

function Instruction({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactNode {
  useAnnouncement(title);
  return (
    <Column gap="xs" isCentered>
      <Text variant="itemTitle" isCentered>
        {title}
      </Text>
      {detail ? (
        <Text
          variant="detail"
          color="secondaryText"
          isCentered
          numberOfLines={3}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

function ReshelvingInstruction({
  item,
  neighbors,
}: {
  item: Item;
  neighbors: ItemNeighbors | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const {previous, next} = neighbors ?? {};
  const detail = previous
    ? t('shelfReading.rightAfter', {title: previous.title})
    : next && t('shelfReading.rightBefore', {title: next.title});
  return (
    <>
      {neighbors && <ShelfDrawing item={item} {...neighbors} />}
      <Instruction
        title={t('shelfReading.reshelveAt', {
          callNumber: formatCallNumber(previous ?? item),
        })}
        detail={detail ?? undefined}
      />
    </>
  );
}

export function ShelfInstruction({
  scan: {item, barcode, exceptionType},
  action,
  needsReshelving,
  neighbors,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {getBranch} = useBranches();
  return (
    <>
      {action === 'notFound' && (
        <Instruction
          title={t('reshelving.toDesk')}
          detail={describeUnknownBarcode(t, barcode)}
        />
      )}
      {action === 'setAside' && (
        <Instruction
          title={t('report.lists.unclassified')}
          detail={t('inventory.unclassifiedDetail', {barcode})}
        />
      )}
      {action === 'checkIn' && (
        <Instruction
          title={t('shelfReading.checkIn')}
          detail={t('reshelving.toDesk')}
        />
      )}
      {action === 'missingCleared' && (
        <Notice
          tone="success"
          icon="check"
          message={t('shelfReading.missingCleared')}
        />
      )}
      {action === 'missingPending' && (
        <Notice
          tone="neutral"
          icon="sync"
          message={t('shelfReading.missingPending')}
        />
      )}
      {item && exceptionType === 'wrongLocation' && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('exceptions.wrongLocation.guidance', {
            branch: getBranch(item.branchId).name,
            location: getEffectiveLocation(item),
          })}
        />
      )}
      {item && needsReshelving && (
        <ReshelvingInstruction item={item} neighbors={neighbors} />
      )}
    </>
  );
}
