import type {Item} from '../types/api';

const PREFIX_AND_LC_CLASS = /^(\D*[A-Z])(\d+(?:\.\d+)?)/;

export function getEffectiveLocation(item: Item): string {
  return item.temporaryLocation ?? item.permanentLocation;
}

export function isShelvedAt(
  item: Item,
  {branchId, location}: {branchId: string; location: string | null},
): boolean {
  return item.branchId === branchId && getEffectiveLocation(item) === location;
}

/** Returns the call number with its volume and copy. */
export function formatCallNumber(item: Item): string {
  return [item.callNumber, item.volume, item.copyNumber]
    .filter(Boolean)
    .join(' ');
}

/** Splits a call number as a spine label does: `QA76.73.C15 K47` is QA, 76.73, .C15, K47. */
export function getSpineLabelLines(item: Item): string[] {
  return formatCallNumber(item)
    .replace(PREFIX_AND_LC_CLASS, '$1 $2 ')
    .split(/\s+/)
    .filter(Boolean);
}
