import {useIsFocused} from '@react-navigation/native';
import {type Ref, useEffect, useRef, useState} from 'react';
import {
  Keyboard,
  Platform,
  type TextInput,
  type TextInputProps,
} from 'react-native';

type BarcodeField = {
  inputProps: TextInputProps & {ref: Ref<TextInput>};
  hasText: boolean;
  submitTypedText: () => void;
};

/**
 * The field keeps the focus, because a Bluetooth scanner types into it, and shows the on-screen
 * keyboard only after a tap. It is uncontrolled, so that fast input loses no key.
 */
export function useBarcodeField(
  onSubmitBarcode: (barcode: string) => void,
): BarcodeField {
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef('');
  // `clear()` is ignored if the next scan has begun, which leaves this prefix in the field.
  const submittedTextRef = useRef('');
  const [hasText, setHasText] = useState(false);
  const [showsKeyboard, setShowsKeyboard] = useState(false);

  useEffect(() => {
    // `showSoftInputOnFocus` takes effect at the next focus.
    inputRef.current?.blur();
    if (isScreenFocused) {
      inputRef.current?.focus();
    }
  }, [isScreenFocused, showsKeyboard]);

  useEffect(() => {
    // Only Android lets the user hide the keyboard. iOS also emits this event on a refocus.
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setShowsKeyboard(false),
    );
    return () => subscription.remove();
  }, []);

  const handleChangeText = (text: string): void => {
    if (
      text === submittedTextRef.current ||
      !text.startsWith(submittedTextRef.current)
    ) {
      submittedTextRef.current = '';
    }
    textRef.current = text;
    setHasText(text !== '');
  };

  const submitText = (text: string): void => {
    const barcode = text.slice(submittedTextRef.current.length).trim();
    submittedTextRef.current = text;
    inputRef.current?.clear();
    setHasText(false);
    setShowsKeyboard(false);
    if (barcode !== '') {
      onSubmitBarcode(barcode);
    }
  };

  return {
    inputProps: {
      ref: inputRef,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      enterKeyHint: 'go',
      submitBehavior: 'submit',
      showSoftInputOnFocus: showsKeyboard,
      onPress: () => setShowsKeyboard(true),
      onChangeText: handleChangeText,
      onSubmitEditing: event => submitText(event.nativeEvent.text),
    },
    hasText,
    submitTypedText: () => submitText(textRef.current),
  };
}
