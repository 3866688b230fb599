import {useFocusEffect} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useCameraState} from '../../hooks/useCameraState';
import type {ScanProcessor} from '../../hooks/useScanProcessor';
import {LeaveConfirmation} from '../layout/LeaveConfirmation';
import {pageStyles, Screen} from '../layout/Screen';
import {EmptyState, type EmptyStateContent} from '../states/EmptyState';
import {Avatar} from '../ui/Avatar';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';
import {SheetSurface} from '../ui/Sheet';
import {Row} from '../ui/Stack';
import {BarcodeInput} from './BarcodeInput';
import {CameraNotice} from './CameraNotice';
import {ScanNotices} from './ScanNotices';
import {Viewfinder} from './Viewfinder';

/** Above this share of the window height the results scroll, so that the camera stays visible. */
const MAX_RESULT_HEIGHT_RATIO = 0.45;

type Props = PropsWithChildren<{
  title: string;
  subtitle: string | null;
  /** Defaults to aiming at an item's barcode. */
  hint?: string;
  processor: ScanProcessor;
  /** Running counts or context, above the failures and results. */
  summary?: ReactNode;
  /** Shown while there are no `children`. */
  emptyState?: EmptyStateContent;
  /** Connection and sync messages. */
  notices?: ReactNode;
  footer?: ReactNode;
  /** Covers the screen and pauses the camera. The barcode field keeps the focus. */
  alert?: ReactNode;
}>;

/** The screen of every scanning task: camera or manual entry, with `children` as the result. */
export function Scanner({
  title,
  subtitle,
  hint,
  processor,
  summary,
  emptyState,
  notices,
  footer,
  alert,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {setKeepAwake} = useDeviceServices();
  const {cameraState, reportCameraError} = useCameraState();
  const maxHeight = useWindowDimensions().height * MAX_RESULT_HEIGHT_RATIO;
  const hasAlert = Boolean(alert);
  const hasCamera = cameraState === 'granted';

  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [setKeepAwake]),
  );

  const barcodeInput = (
    <BarcodeInput
      onSubmitBarcode={processor.submitBarcode}
      isProminent={!hasCamera}
    />
  );

  const cameraLayout = (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Viewfinder
        title={title}
        subtitle={subtitle}
        hint={hint ?? t('scanner.aimAtItem')}
        isPaused={hasAlert}
        onScanBarcode={processor.submitBarcode}
        onCameraError={reportCameraError}
      />
      <SheetSurface>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          style={{maxHeight}}
          contentContainerStyle={pageStyles.column}>
          {summary}
          <ScanNotices processor={processor} />
          {children ||
            (emptyState && (
              <ListRow
                title={emptyState.title}
                detail={emptyState.message}
                leading={
                  <Avatar icon={emptyState.icon} tone={emptyState.tone} />
                }
                isFlush
              />
            ))}
          {notices}
        </ScrollView>
        {barcodeInput}
        {footer && <Row isWrapping>{footer}</Row>}
      </SheetSurface>
    </KeyboardAvoidingView>
  );

  const manualLayout = (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[pageStyles.padding, pageStyles.column]}>
        {(cameraState === 'denied' || cameraState === 'unavailable') &&
          !processor.hasScanned && <CameraNotice cameraState={cameraState} />}
        {barcodeInput}
        {summary && <Card>{summary}</Card>}
        <ScanNotices processor={processor} />
        {children && <Card>{children}</Card>}
        {notices}
        {!children && emptyState && <EmptyState {...emptyState} />}
      </ScrollView>
    </Screen>
  );

  return (
    <View style={styles.screen}>
      <View
        importantForAccessibility={hasAlert ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.screen}>
        {hasCamera ? cameraLayout : manualLayout}
      </View>
      {alert}
      <LeaveConfirmation
        isRequired={processor.waitingCount > 0}
        message={t('scanner.leaveMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
