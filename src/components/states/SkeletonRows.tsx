import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListCard} from '../ui/Card';
import {Skeleton} from '../ui/Skeleton';
import {Column, Row} from '../ui/Stack';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%'] as const;

export function SkeletonRows(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {TITLE_WIDTHS.map(width => (
          <Row key={width} aria-hidden style={styles.row}>
            <Skeleton width={40} height={40} />
            <Column gap="sm" isExpanded>
              <Skeleton width={width} height={14} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
