import {useState} from 'react';
import {useApi} from '../context/StaffSessionContext';
import type {Item, LocationChange} from '../types/api';
import {AppError} from '../utils/errors';
import {useScanFeedback} from './useScanFeedback';
import {type ScanProcessor, useScanProcessor} from './useScanProcessor';

/** `item` has the locations from before the change. */
export type AppliedChange = {item: Item; change: LocationChange};

type ChangeLocation = {
  processor: ScanProcessor;
  editedItem: Item | undefined;
  /** The change that "Apply to next scans" keeps. */
  repeatedChange: LocationChange | undefined;
  /** Each item's latest change, newest first. */
  appliedChanges: AppliedChange[];
  saveChange: (
    item: Item,
    change: LocationChange,
    appliesToNextScans: boolean,
  ) => Promise<void>;
  undoChange: (appliedChange: AppliedChange) => Promise<void>;
  closeEditor: () => void;
  stopRepeating: () => void;
};

function createReverseChange({item, change}: AppliedChange): LocationChange {
  return 'permanentLocation' in change
    ? {permanentLocation: item.permanentLocation}
    : {temporaryLocation: item.temporaryLocation};
}

export function useChangeLocation(): ChangeLocation {
  const api = useApi();
  const playFeedback = useScanFeedback();
  const [editedItem, setEditedItem] = useState<Item>();
  const [repeatedChange, setRepeatedChange] = useState<LocationChange>();
  const [appliedChanges, setAppliedChanges] = useState<AppliedChange[]>([]);
  // A retry must not read the item again: the lost attempt can have changed it, and Undo needs the original.
  const [itemsByRequestId] = useState(() => new Map<string, Item>());

  const applyChange = async (
    item: Item,
    change: LocationChange,
  ): Promise<void> => {
    await api.changeItemLocation(item.barcode, change);
    setAppliedChanges(changes => [
      {item, change},
      ...changes.filter(applied => applied.item.barcode !== item.barcode),
    ]);
  };

  const processor = useScanProcessor(async ({id, barcode}) => {
    const item = itemsByRequestId.get(id) ?? (await api.getItem(barcode));
    itemsByRequestId.set(id, item);
    if (item.format === 'serial') {
      throw new AppError('monographs_only');
    }
    if (
      appliedChanges.some(
        applied =>
          applied.item.barcode === item.barcode &&
          applied.change === repeatedChange,
      )
    ) {
      throw new AppError('already_scanned');
    }
    if (repeatedChange) {
      await applyChange(item, repeatedChange);
    } else {
      setEditedItem(item);
    }
    playFeedback('success');
  }, editedItem !== undefined);

  return {
    processor,
    editedItem,
    repeatedChange,
    appliedChanges,
    saveChange: async (item, change, appliesToNextScans) => {
      await applyChange(item, change);
      setRepeatedChange(appliesToNextScans ? change : undefined);
      setEditedItem(undefined);
    },
    undoChange: async appliedChange => {
      await api.changeItemLocation(
        appliedChange.item.barcode,
        createReverseChange(appliedChange),
      );
      setAppliedChanges(changes =>
        changes.filter(applied => applied !== appliedChange),
      );
    },
    closeEditor: () => setEditedItem(undefined),
    stopRepeating: () => setRepeatedChange(undefined),
  };
}
