import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {useFormatters} from '../../hooks/useFormatters';
import {Column, Row} from '../ui/Stack';
import {Text} from '../ui/Text';

const BAR_WIDTH = 26;
const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

type Props = {bars: readonly {label: string; count: number}[]};

/** The last bar is highlighted. */
export function BarChart({bars}: Props): ReactNode {
  const {formatNumber} = useFormatters();
  const color = useTheme().theme.colors.tones.info.chart;
  const maxCount = Math.max(...bars.map(({count}) => count), 1);
  return (
    <Row gap="xs">
      {bars.map(({label, count}, index) => {
        const height = Math.max(
          (count / maxCount) * MAX_BAR_HEIGHT,
          MIN_BAR_HEIGHT,
        );
        return (
          <Column
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${formatNumber(count)}`}
            gap="xs"
            isExpanded
            isCentered>
            <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
              <Rect
                y={MAX_BAR_HEIGHT - height}
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(6, height / 2)}
                fill={color}
                opacity={index === bars.length - 1 ? 1 : 0.35}
              />
            </Svg>
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
