/**
 * Keeps the barcode field focused after Enter, as on a phone. react-native-web
 * ignores `submitBehavior="submit"` and calls `blur()` after every submission.
 */
export function retainBarcodeInputFocus(): void {
  document.addEventListener('focusin', ({target}) => {
    if (
      target instanceof HTMLInputElement &&
      target.dataset.testid === 'barcode-input'
    ) {
      target.blur = () => {};
    }
  });
}
