import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardList} from '../../../components/layout/CardList';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorNotice} from '../../../components/states/ErrorNotice';
import {Avatar} from '../../../components/ui/Avatar';
import {Card} from '../../../components/ui/Card';
import {FilterChips} from '../../../components/ui/FilterChips';
import {Icon} from '../../../components/ui/Icon';
import {IconButton} from '../../../components/ui/IconButton';
import {ListRow} from '../../../components/ui/ListRow';
import {Column, Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePullList} from '../../../hooks/usePullList';
import {radius} from '../../../theme';
import type {HoldRequest, HoldType} from '../../../types/api';
import {holdTypeSchema} from '../../../types/apiSchemas';
import {groupElements} from '../../../utils/arrays';
import {getEffectiveLocation} from '../../../utils/items';
import {countHolds} from '../../../utils/pullLists';
import {HoldRow} from './HoldRow';
import {HoldSheet} from './HoldSheet';
import {PullProgress} from './PullProgress';

const SCAN_BUTTON_HEIGHT = 56;

type Props = {
  title: string;
  holds: HoldRequest[];
  showsLocations: boolean;
  notice: ReactNode;
  onChangeLocation: () => void;
};

export function HoldList({
  title,
  holds,
  showsLocations,
  notice,
  onChangeLocation,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const {query, setPulledMark} = usePullList();
  const markMutation = useMutation({
    mutationFn: (hold: HoldRequest) => setPulledMark(hold, !hold.pulled),
  });
  const [holdType, setHoldType] = useState<HoldType | null>(null);
  const [openHoldId, setOpenHoldId] = useState<string>();
  useAndroidBack(onChangeLocation);

  const filterHolds = (type: HoldType | null): HoldRequest[] =>
    holds.filter(hold => type === null || hold.holdType === type);
  const typeOptions = [null, ...holdTypeSchema.options].map(value => ({
    value,
    label: `${value ? t(`pullLists.holdTypeFilters.${value}`) : t('common.all')} ${filterHolds(value).length}`,
  }));
  const sections = [
    ...groupElements(filterHolds(holdType), hold =>
      getEffectiveLocation(hold.item),
    ),
  ].map(([location, rows]) => ({
    title: showsLocations ? location : undefined,
    rows,
  }));
  const counts = countHolds(holds);
  const openHold = holds.find(hold => hold.id === openHoldId);
  const updateTime = formatTime(new Date(query.dataUpdatedAt).toISOString());

  const header = (
    <>
      {notice}
      <Card>
        <Row gap="xs" style={styles.selectorRow}>
          <Column isExpanded>
            <ListRow
              isFlush
              title={title}
              detail={t('pullLists.progress', {
                done: counts.pulledCount,
                total: counts.openCount,
              })}
              leading={<Avatar icon="map-marker-outline" />}
              trailing={<Icon name="chevron-down" color="info" />}
              onPress={onChangeLocation}>
              <Text variant="caption" color="secondaryText">
                {t('pullLists.updated', {time: updateTime})}
              </Text>
            </ListRow>
          </Column>
          <IconButton
            icon="refresh"
            color={query.isFetching ? 'disabled' : 'info'}
            label={t('common.refresh')}
            onPress={query.refetch}
          />
        </Row>
        <PullProgress counts={counts} />
      </Card>
      <FilterChips
        label={t('pullLists.holdType')}
        options={typeOptions}
        selectedValue={holdType}
        onSelect={setHoldType}
      />
    </>
  );

  return (
    <>
      <CardList
        sections={sections}
        renderRow={hold => (
          <HoldRow
            hold={hold}
            onTogglePulled={() => markMutation.mutate(hold)}
            onOpen={() => setOpenHoldId(hold.id)}
          />
        )}
        onRefresh={query.refetch}
        header={header}
        footer={
          <View style={styles.footer}>
            {sections.length === 0 && (
              <EmptyState
                icon="clipboard-check-outline"
                tone="success"
                title={t('pullLists.empty')}
                message={t('pullLists.emptyFilterGuidance')}
              />
            )}
          </View>
        }
      />
      <Column style={styles.overlay}>
        <ErrorNotice error={markMutation.error} />
        <Touchable
          onPress={() => navigation.navigate('PullListScanner')}
          style={styles.scanButton}>
          <Icon name="barcode-scan" color="onPrimary" />
          <Text variant="title" color="onPrimary">
            {t('pullLists.scan')}
          </Text>
        </Touchable>
      </Column>
      {openHold && (
        <HoldSheet
          hold={openHold}
          onTogglePulled={() => markMutation.mutate(openHold)}
          onClose={() => setOpenHoldId(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  selectorRow: {marginRight: -spacing.sm},
  footer: {paddingBottom: SCAN_BUTTON_HEIGHT},
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  scanButton: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: SCAN_BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 10px ${colors.cameraScrim}`,
  },
}));
