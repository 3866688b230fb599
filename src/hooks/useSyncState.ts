import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {type SyncServices, useSyncServices} from '../context/SyncQueueContext';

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
