import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ItemRow} from '../../../components/items/ItemRow';
import {BadgeRow} from '../../../components/ui/Badge';
import {Icon} from '../../../components/ui/Icon';
import {IconButton} from '../../../components/ui/IconButton';
import {Column, Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useStaffSession} from '../../../context/StaffSessionContext';
import {spacing} from '../../../theme';
import type {HoldRequest} from '../../../types/api';
import {canChangeMark} from '../../../utils/pullLists';
import {HoldBadges} from './HoldBadges';

type Props = {
  hold: HoldRequest;
  onTogglePulled: () => void;
  onOpen: () => void;
};

function MarkIcon({hold}: {hold: HoldRequest}): ReactNode {
  if (hold.pulled) {
    return <Icon name="check-circle" size={26} color="success" />;
  }
  return hold.cancelled ? (
    <Icon name="minus-circle-outline" size={26} color="disabled" />
  ) : (
    <Icon name="circle-outline" size={26} />
  );
}

export function HoldRow({hold, onTogglePulled, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const {userId} = useStaffSession();
  const {title} = hold.item;
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={t('pullLists.pulledLabel', {title})}
        aria-checked={hold.pulled}
        disabled={!canChangeMark(hold, userId)}
        onPress={onTogglePulled}
        style={styles.checkbox}>
        <MarkIcon hold={hold} />
      </Touchable>
      <Column isExpanded>
        <ItemRow
          isFlush
          item={hold.item}
          barcode={hold.itemBarcode}
          onPress={onOpen}>
          <Text variant="caption" color="secondaryText">
            {hold.itemBarcode}
          </Text>
          <BadgeRow>
            <HoldBadges hold={hold} />
          </BadgeRow>
        </ItemRow>
      </Column>
      <IconButton
        icon="dots-vertical"
        label={t('pullLists.menuLabel', {title})}
        onPress={onOpen}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.xs, paddingVertical: spacing.md},
  checkbox: {alignItems: 'center'},
});
