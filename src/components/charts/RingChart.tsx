import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {sumNumbers} from '../../utils/arrays';
import {Text} from '../ui/Text';
import type {ChartSegment} from './ProgressBar';

const SIZE = 128;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

type Props = {
  segments: readonly (ChartSegment & {opacity: number})[];
  value: string;
  caption: string;
};

export function RingChart({segments, value, caption}: Props): ReactNode {
  const {colors} = useTheme().theme;
  const counts = segments.map(({count}) => count);
  const arcLengthPerCount = CIRCUMFERENCE / Math.max(sumNumbers(counts), 1);
  return (
    <View accessible style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.divider} />
          {segments.map(({tone, count, opacity}, index) => (
            <Circle
              key={index}
              {...RING}
              stroke={colors.tones[tone].chart}
              opacity={opacity}
              strokeDasharray={[count * arcLengthPerCount, CIRCUMFERENCE]}
              strokeDashoffset={
                -sumNumbers(counts.slice(0, index)) * arcLengthPerCount
              }
            />
          ))}
        </Svg>
      </View>
      <Text variant="display" allowFontScaling={false}>
        {value}
      </Text>
      <Text variant="detail" color="secondaryText" allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle's stroke starts at three o'clock.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
