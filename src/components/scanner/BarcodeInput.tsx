import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {useBarcodeField} from '../../hooks/useBarcodeField';
import {typography} from '../../theme';
import {IconButton} from '../ui/IconButton';
import {InputFrame} from '../ui/InputFrame';

type Props = {
  onSubmitBarcode: (barcode: string) => void;
  /** False beside the camera, where the field is the secondary way to scan. */
  isProminent: boolean;
};

/** Manual entry, which also receives a Bluetooth scanner's input. */
export const BarcodeInput = memo(function BarcodeInputContent({
  onSubmitBarcode,
  isProminent,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {inputProps, hasText, submitTypedText} =
    useBarcodeField(onSubmitBarcode);
  return (
    <InputFrame
      {...inputProps}
      testID="barcode-input"
      aria-label={t('scanner.typeBarcode')}
      placeholder={t('scanner.typeBarcode')}
      appearance={isProminent ? 'outlined' : 'filled'}
      icon={isProminent ? 'barcode' : 'keyboard-outline'}
      style={hasText && typography.callNumber}
      trailing={
        hasText && (
          <IconButton
            icon="arrow-right-circle"
            size={30}
            color="info"
            label={t('scanner.submit')}
            onPress={submitTypedText}
          />
        )
      }
    />
  );
});

/** Receives a Bluetooth scanner's input during a step that has no barcode field. */
export function HiddenBarcodeInput({
  onSubmitBarcode,
}: Pick<Props, 'onSubmitBarcode'>): ReactNode {
  const {inputProps} = useBarcodeField(onSubmitBarcode);
  return (
    <TextInput
      {...inputProps}
      testID="hidden-barcode-input"
      aria-hidden
      tabIndex={-1}
      style={styles.hidden}
    />
  );
}

// Android does not focus a view that has no size.
const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
