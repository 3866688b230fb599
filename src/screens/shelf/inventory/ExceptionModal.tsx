import {makeStyles, useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EXCEPTION_APPEARANCES} from '../../../components/appearances';
import {ItemSummary} from '../../../components/items/ItemSummary';
import {ScanAlertModal} from '../../../components/scanner/ScanAlertModal';
import {ScanResult} from '../../../components/scanner/ScanResult';
import {Button} from '../../../components/ui/Button';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Notice} from '../../../components/ui/Notice';
import {Column} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {useBranches} from '../../../context/BranchContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {describeUnknownBarcode} from '../../../i18n/errorMessages';
import {radius} from '../../../theme';
import type {ExceptionType} from '../../../types/api';
import type {Scan} from '../../../types/operations';
import {getEffectiveLocation} from '../../../utils/items';

type Props = {
  scan: Scan;
  exceptionType: ExceptionType;
  /** The number of exceptions that were scanned while this one was open. */
  followingCount: number;
  onAcknowledge: () => void;
};

export function ExceptionModal({
  scan: {id, item, barcode},
  exceptionType,
  followingCount,
  onAcknowledge,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getBranch} = useBranches();
  const {icon, tone} = EXCEPTION_APPEARANCES[exceptionType];
  const {banner: backgroundColor, onBanner: color} =
    useTheme().theme.colors.tones[tone];
  const title = t(`exceptions.${exceptionType}.title`);
  const expectedShelf = {
    branch: item && getBranch(item.branchId).name,
    location: item && getEffectiveLocation(item),
  };
  useAnnouncement(`${title}. ${item?.title ?? barcode}`);

  return (
    <ScanAlertModal
      label={title}
      position="center"
      onAcknowledge={onAcknowledge}>
      <View style={styles.card}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="always">
          <Column
            gap="xs"
            isCentered
            style={[styles.section, {backgroundColor}]}>
            <Icon name={icon} size={48} style={{color}} />
            <Text role="heading" variant="display" isCentered style={{color}}>
              {title}
            </Text>
          </Column>
          <View style={styles.section}>
            <ScanResult key={id}>
              {item ? (
                <ItemSummary item={item} showsBarcode />
              ) : (
                <ListRow
                  isFlush
                  title={t('errors.item_not_found')}
                  detail={describeUnknownBarcode(t, barcode)}
                />
              )}
              <Text>
                {t(`exceptions.${exceptionType}.guidance`, expectedShelf)}
              </Text>
              {followingCount > 0 && (
                <Notice
                  tone="warning"
                  message={t('inventory.moreExceptions', {
                    count: followingCount,
                  })}
                />
              )}
            </ScanResult>
          </View>
        </ScrollView>
        <View style={[styles.section, styles.footer]}>
          <Button title={t('inventory.pullItem')} onPress={onAcknowledge} />
        </View>
      </View>
    </ScanAlertModal>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  section: {padding: 20},
  footer: {paddingTop: spacing.xs},
}));
