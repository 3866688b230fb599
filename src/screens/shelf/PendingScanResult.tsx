import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {Skeleton} from '../../components/ui/Skeleton';
import {Column} from '../../components/ui/Stack';
import {useSyncState} from '../../hooks/useSyncState';
import {SCAN_RESULT_TIMEOUT_MS} from '../../services/sync/SyncQueue';
import type {Scan} from '../../types/operations';

/** Shows a skeleton of a result while the server is about to answer for `scan`, else `children`. */
export function PendingScanResult({
  scan,
  children,
}: PropsWithChildren<{scan: Scan}>): ReactNode {
  const {syncQueue} = useSyncState();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setHasTimedOut(true),
      SCAN_RESULT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  if (hasTimedOut || !syncQueue.isConnected || scan.status !== 'pending') {
    return children;
  }
  return (
    <Column aria-hidden>
      <Skeleton height={58} />
      <Skeleton height={86} />
    </Column>
  );
}
