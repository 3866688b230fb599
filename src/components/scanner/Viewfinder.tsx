import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {focusManager} from '@tanstack/react-query';
import {memo, type ReactNode, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useSettings} from '../../context/SettingsContext';
import {radius} from '../../theme';
import type {DetectedCode} from '../../types/device';
import {CameraScanFilter} from '../../utils/cameraScans';
import {HEADER_HEIGHT, ScreenHeader} from '../layout/ScreenHeader';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';

const FRAME_HEIGHT = 116;
const HINT_HEIGHT = 56;

type Props = {
  title: string;
  subtitle: string | null;
  hint: string;
  /** While true, labels in view are ignored. They count once it is false again. */
  isPaused: boolean;
  onScanBarcode: (barcode: string) => void;
  onCameraError: () => void;
};

/** The camera with its header, torch and aiming frame. */
export const Viewfinder = memo(function ViewfinderContent({
  title,
  subtitle,
  hint,
  isPaused,
  onScanBarcode,
  onCameraError,
}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {CameraView} = useDeviceServices();
  const {
    settings: {isSoundEnabled},
    updateSettings,
  } = useSettings();
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [scanFilter] = useState(() => new CameraScanFilter());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [height, setHeight] = useState(0);
  const frameMargin = (height - FRAME_HEIGHT) / 2;

  const handleCodesDetected = (codes: DetectedCode[]): void => {
    if (isPaused) {
      scanFilter.trackScannedLabels(codes, Date.now());
      return;
    }
    const barcode = scanFilter.selectBarcode(codes, Date.now())?.trim();
    if (barcode) {
      onScanBarcode(barcode);
    }
  };

  const actions = (
    <>
      <IconButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        color="onPrimary"
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <IconButton
        icon={isSoundEnabled ? 'volume-high' : 'volume-off'}
        color="onPrimary"
        label={t(isSoundEnabled ? 'scanner.soundOff' : 'scanner.soundOn')}
        onPress={() => updateSettings({isSoundEnabled: !isSoundEnabled})}
      />
    </>
  );

  return (
    <View
      style={[styles.viewfinder, {minHeight: headerBottom + radius.sheet}]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          isActive={isScreenFocused && isAppInForeground}
          isTorchOn={isTorchOn}
          onCodesDetected={handleCodesDetected}
          onError={onCameraError}
        />
      </View>
      {frameMargin >= headerBottom && (
        <View style={[styles.aimingGuide, {top: frameMargin}]}>
          <View style={styles.frame} />
          {frameMargin >= 2 * HINT_HEIGHT && (
            <Text
              variant="detail"
              color="onPrimary"
              isCentered
              style={styles.hint}>
              {hint}
            </Text>
          )}
        </View>
      )}
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={actions}
        isOverCamera
      />
    </View>
  );
});

const useStyles = makeStyles(({colors, spacing}) => ({
  // The camera continues behind the rounded corners of the sheet below it.
  viewfinder: {
    flex: 1,
    marginBottom: -radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  aimingGuide: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  frame: {
    width: 280,
    height: FRAME_HEIGHT,
    borderWidth: 3,
    borderRadius: 16,
    borderColor: colors.onPrimary,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.cameraScrim,
  },
}));
