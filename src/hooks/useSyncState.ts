import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer, useSyncExternalStore} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {type SyncServices, useSyncServices} from '../context/SyncQueueContext';

const RENDER_DEBOUNCE_MS = 300;
const MAX_RENDER_DELAY_MS = 5_000;

/** Returns the stores and renders again when they change, but only on the focused screen. */
export function useSyncState(): SyncServices {
  const services = useSyncServices();
  const isFocused = useIsFocused();
  useSyncExternalStore(
    services.changes.addListener,
    () => isFocused && services.changes.getRevision(),
  );
  return services;
}

/** For a screen that reads all scans of a work session, which is too slow for every sent batch. */
export function useDebouncedSyncState(): SyncServices {
  const services = useSyncServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const requestDebouncedRender = useDebouncedCallback(
    requestRender,
    RENDER_DEBOUNCE_MS,
    {maxWait: MAX_RENDER_DELAY_MS},
  );
  useEffect(() => {
    if (isFocused) {
      // The stores can have changed between the render and this effect.
      requestDebouncedRender();
      return services.changes.addListener(requestDebouncedRender);
    }
  }, [isFocused, services, requestDebouncedRender]);
  return services;
}
