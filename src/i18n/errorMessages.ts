import type {TFunction} from 'i18next';
import {isIsbn13} from '../utils/barcodes';
import {type AppErrorCode, convertToAppError} from '../utils/errors';

/** A `code` that a newer server has added gets the generic message. */
export function getErrorCodeMessage(
  t: TFunction,
  code: string,
  itemTitle?: string | null,
): string {
  const item = itemTitle
    ? t('item.quotedTitle', {title: itemTitle})
    : t('item.thisItem');
  return t(`errors.${code as AppErrorCode}`, {
    item,
    defaultValue: t('errors.unknown'),
  });
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  const {code, details} = convertToAppError(error);
  return getErrorCodeMessage(t, code, details.itemTitle);
}

export function describeUnknownBarcode(t: TFunction, barcode: string): string {
  return isIsbn13(barcode) ? t('scanner.isbnHint', {barcode}) : barcode;
}
