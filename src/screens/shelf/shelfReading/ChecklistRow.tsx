import {makeStyles, useTheme} from '@rneui/themed';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_LIST_TONES} from '../../../components/appearances';
import {
  ClearedStatusBadge,
  ExceptionBadge,
  StatusBadge,
} from '../../../components/items/ItemBadges';
import {ItemRow} from '../../../components/items/ItemRow';
import {Badge, BadgeRow} from '../../../components/ui/Badge';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Stack';
import {Touchable} from '../../../components/ui/Touchable';
import {radius} from '../../../theme';
import type {ShelfItem} from '../../../types/api';
import type {Scan} from '../../../types/operations';
import {isOffShelf} from '../../../utils/shelfReading';

const NEXT_INDICATOR_WIDTH = 4;

export type MarkRequest = {item: ShelfItem; mark: 'present' | 'missing'};

type Props = {
  item: ShelfItem;
  result: Scan['result'] | undefined;
  wasMissing: boolean;
  isNext: boolean;
  onMark: (request: MarkRequest) => void;
};

function MarkButton({
  item,
  mark,
  result,
  onMark,
}: MarkRequest & Pick<Props, 'result' | 'onMark'>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = useTheme().theme.colors.tones[REPORT_LIST_TONES[mark]].banner;
  const isSelected = result === mark;
  return (
    <Touchable
      role="radio"
      aria-label={`${t(`report.lists.${mark}`)}: ${item.title}`}
      aria-checked={isSelected}
      onPress={() => !isSelected && onMark({item, mark})}
      style={[
        styles.markButton,
        isSelected && {backgroundColor: color, borderColor: color},
      ]}>
      <Icon
        name={mark === 'present' ? 'check' : 'close'}
        color={isSelected ? 'onPrimary' : 'secondaryText'}
      />
    </Touchable>
  );
}

/** Memoized on values, so that a mark renders only the rows that it changes. */
export const ChecklistRow = memo(function ChecklistRowContent({
  item,
  result,
  wasMissing,
  isNext,
  onMark,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSkipped = isOffShelf(item) && !result;
  const showsStatus = item.status !== 'available' && !wasMissing;

  const markButtons = (
    <Row gap="sm">
      <MarkButton item={item} mark="missing" result={result} onMark={onMark} />
      <MarkButton item={item} mark="present" result={result} onMark={onMark} />
    </Row>
  );

  if (isSkipped) {
    return (
      <ItemRow
        item={item}
        barcode={item.barcode}
        titleColor="secondaryText"
        trailing={<StatusBadge status={item.status} />}
      />
    );
  }
  return (
    <ItemRow
      item={item}
      barcode={item.barcode}
      detail={isNext ? t('common.next', {item: item.title}) : item.title}
      trailing={markButtons}
      style={isNext && styles.nextRow}>
      {(showsStatus ||
        item.hasOpenHold ||
        wasMissing ||
        result === 'outOfOrder') && (
        <BadgeRow>
          {result === 'outOfOrder' && (
            <Badge
              label={t('report.lists.outOfOrder')}
              tone="warning"
              icon="swap-horizontal-bold"
            />
          )}
          {wasMissing && <ClearedStatusBadge clearedStatus="missing" />}
          {item.hasOpenHold && <ExceptionBadge exceptionType="onHold" />}
          {showsStatus && <StatusBadge status={item.status} />}
        </BadgeRow>
      )}
    </ItemRow>
  );
});

const useStyles = makeStyles(({colors, spacing}) => ({
  markButton: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.divider,
  },
  nextRow: {
    backgroundColor: colors.tones.info.surface,
    borderLeftWidth: NEXT_INDICATOR_WIDTH,
    borderLeftColor: colors.primary,
    paddingLeft: spacing.lg - NEXT_INDICATOR_WIDTH,
  },
}));
