import {makeStyles, Skeleton} from '@rneui/themed';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {Column} from '../../components/ui/Stack';
import {useSyncState} from '../../hooks/useSyncState';
import {SCAN_RESULT_TIMEOUT_MS} from '../../services/sync/SyncQueue';
import {radius} from '../../theme';
import type {Scan} from '../../types/operations';

/** Shows a skeleton of a result while the server is about to answer for `scan`, else `children`. */
export function PendingScanResult({
  scan,
  children,
}: PropsWithChildren<{scan: Scan}>): ReactNode {
  const styles = useStyles();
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
      <Skeleton animation="none" height={58} style={styles.block} />
      <Skeleton animation="none" height={86} style={styles.block} />
    </Column>
  );
}

const useStyles = makeStyles(({colors}) => ({
  block: {borderRadius: radius.card, backgroundColor: colors.field},
}));
