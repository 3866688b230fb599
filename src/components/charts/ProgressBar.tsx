import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, type Tone} from '../../theme';
import {sumNumbers} from '../../utils/arrays';

export type ChartSegment = {tone: Tone; count: number};

type Props = {segments: readonly ChartSegment[]; totalCount: number};

/** Decorative: adjacent text states the same counts. */
export function ProgressBar({segments, totalCount}: Props): ReactNode {
  const {colors} = useTheme().theme;
  const remainingCount = Math.max(
    totalCount - sumNumbers(segments.map(({count}) => count)),
    0,
  );
  return (
    <View aria-hidden style={[styles.track, {backgroundColor: colors.divider}]}>
      {segments.map(({tone, count}) => (
        <View
          key={tone}
          style={{flexGrow: count, backgroundColor: colors.tones[tone].chart}}
        />
      ))}
      <View style={{flexGrow: remainingCount}} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
