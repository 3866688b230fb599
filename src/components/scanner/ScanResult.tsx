import type {PropsWithChildren, ReactNode} from 'react';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {spacing} from '../../theme';

/** Animates in when mounted. Key it by scan, so that two equal results are distinguishable. */
export function ScanResult({children}: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.result, !isMotionReduced && styles.entrance]}>
      {children}
    </Animated.View>
  );
}

const styles = css.create({
  result: {gap: spacing.md},
  entrance: {
    animationName: css.keyframes({
      from: {opacity: 0.3, transform: [{scale: 0.96}]},
    }),
    animationDuration: 160,
    animationTimingFunction: 'ease-out',
  },
});
