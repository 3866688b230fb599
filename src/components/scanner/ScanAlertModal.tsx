import {useTheme} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';

const ENTRANCE_DURATION_MS = 150;

type Props = PropsWithChildren<{
  label: string;
  position: 'center' | 'bottom';
  onAcknowledge: () => void;
}>;

/**
 * An alert that only a tap or Android back closes. It is rendered inside the screen, because a
 * native modal would take the focus from the barcode field and lose a Bluetooth scanner's input.
 */
export function ScanAlertModal({
  label,
  position,
  onAcknowledge,
  children,
}: Props): ReactNode {
  const {colors} = useTheme().theme;
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  const durationMs = useReducedMotion() ? 1 : ENTRANCE_DURATION_MS;
  return (
    <View
      role="alertdialog"
      accessibilityViewIsModal
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      <Modal
        isVisible
        coverScreen={false}
        animationIn="fadeIn"
        animationInTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropColor={colors.backdrop}
        backdropOpacity={1}
        onBackButtonPress={onAcknowledge}
        style={[styles[position], {paddingTop}]}>
        {children}
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {margin: 0, padding: spacing.xl},
  bottom: {margin: 0, justifyContent: 'flex-end'},
});
