import type {HoldRequest, StaffSession} from '../types/api';
import type {PulledMarkOperation} from '../types/operations';

export type HoldCounts = {
  openCount: number;
  toPullCount: number;
  pulledCount: number;
  cancelledCount: number;
};

export function isPulledByAnotherUser(
  hold: HoldRequest,
  userId: string,
): boolean {
  return hold.pulled && hold.pulledByUserId !== userId;
}

export function canChangeMark(hold: HoldRequest, userId: string): boolean {
  return !hold.cancelled && !isPulledByAnotherUser(hold, userId);
}

/** Applies the user's unsent marks to the server's `holds`. Another user's mark takes precedence. */
export function applyPendingMarks(
  holds: readonly HoldRequest[],
  pendingMarks: readonly PulledMarkOperation[],
  {userId, displayName}: Pick<StaffSession, 'userId' | 'displayName'>,
): HoldRequest[] {
  const pulledByHoldId = new Map(
    pendingMarks.map(mark => [mark.holdId, mark.pulled]),
  );
  return holds.map(hold => {
    const pulled = pulledByHoldId.get(hold.id);
    if (pulled === undefined || isPulledByAnotherUser(hold, userId)) {
      return hold;
    }
    return {
      ...hold,
      pulled,
      pulledByUserId: pulled ? userId : null,
      pulledByName: pulled ? displayName : null,
    };
  });
}

export function countHolds(holds: readonly HoldRequest[]): HoldCounts {
  const openHolds = holds.filter(hold => !hold.cancelled);
  const pulledCount = openHolds.filter(hold => hold.pulled).length;
  return {
    openCount: openHolds.length,
    toPullCount: openHolds.length - pulledCount,
    pulledCount,
    cancelledCount: holds.length - openHolds.length,
  };
}

/** Returns the first hold to pull after `currentHold`, continuing at the start of the list. */
export function findNextHoldToPull(
  holds: readonly HoldRequest[],
  currentHold: HoldRequest,
): HoldRequest | undefined {
  const followingHolds = holds.slice(holds.indexOf(currentHold) + 1);
  return [...followingHolds, ...holds].find(
    hold => !hold.pulled && !hold.cancelled,
  );
}
