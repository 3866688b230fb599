function isBarcodeInput(element: unknown): element is HTMLInputElement {
  return (
    element instanceof HTMLInputElement &&
    element.matches('[data-testid$="barcode-input"]')
  );
}

/** Keeps the barcode field focused after Enter and after a tap, as on a phone. */
export function retainBarcodeInputFocus(): void {
  // react-native-web ignores `submitBehavior="submit"` and calls `blur()` after every submission.
  document.addEventListener('focusin', ({target}) => {
    if (isBarcodeInput(target)) {
      target.blur = () => {};
    }
  });
  document.addEventListener('mousedown', event => {
    if (
      isBarcodeInput(document.activeElement) &&
      !(event.target instanceof HTMLInputElement)
    ) {
      event.preventDefault();
    }
  });
}
