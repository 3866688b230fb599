import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type Task, TASK_APPEARANCES} from '../../../components/appearances';
import {Avatar} from '../../../components/ui/Avatar';
import {Card} from '../../../components/ui/Card';
import {Section} from '../../../components/ui/Section';
import {Row} from '../../../components/ui/Stack';
import {Text} from '../../../components/ui/Text';
import {Touchable} from '../../../components/ui/Touchable';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {radius} from '../../../theme';
import {splitIntoChunks} from '../../../utils/arrays';

export type Tile = {task: Task; count?: number; onPress: () => void};

function TaskTile({task, count = 0, onPress}: Tile): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t(`tasks.${task}`);
  return (
    <Touchable
      aria-label={count > 0 ? `${title}, ${count}` : title}
      onPress={onPress}
      style={styles.tile}>
      <Card style={styles.card}>
        <Row style={styles.iconRow}>
          <Avatar {...TASK_APPEARANCES[task]} />
          {count > 0 && (
            <View style={styles.count}>
              <Text variant="label" color="onPrimary">
                {count}
              </Text>
            </View>
          )}
        </Row>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
      </Card>
    </Touchable>
  );
}

export function TileSection({
  title,
  tiles,
}: {
  title: string;
  tiles: Tile[];
}): ReactNode {
  const styles = useStyles();
  const columnCount = useIsTextLarge() ? 1 : 2;
  return (
    tiles.length > 0 && (
      <Section title={title}>
        {splitIntoChunks(tiles, columnCount).map((rowTiles, rowIndex) => (
          <Row key={rowIndex} gap="sm" style={styles.row}>
            {rowTiles.map(tile => (
              <TaskTile key={tile.task} {...tile} />
            ))}
          </Row>
        ))}
      </Section>
    )
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  row: {alignItems: 'stretch'},
  tile: {flex: 1},
  card: {flexGrow: 1, padding: 14},
  title: {fontSize: 15, marginRight: -spacing.sm},
  iconRow: {alignItems: 'flex-start', justifyContent: 'space-between'},
  count: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
