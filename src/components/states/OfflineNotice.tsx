import type {ReactNode} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from '../ui/Notice';

/** Renders nothing while the phone is online. */
export function OfflineNotice({message}: {message: string}): ReactNode {
  return (
    !useIsOnline() && (
      <Notice tone="neutral" icon="cloud-off-outline" message={message} />
    )
  );
}
