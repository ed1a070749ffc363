import type { Account, PlanFeature } from '../api/generated';
import type { AccountChanges } from '../offline/writes';
import { getOptimisticData, useOptimisticData } from './optimisticData';
import { enqueueWrite, submitWrite, type WriteOutcome } from './writeQueue';

/** Null while signed out, and until the first refresh if the cache was lost. */
export function useAccount(): Account | null {
  return useOptimisticData((data) => data.account);
}

export function useHasFeature(feature: PlanFeature): boolean {
  return useOptimisticData((data) => data.account?.limits.features.includes(feature) ?? false);
}

export function updateAccount(changes: AccountChanges): Promise<WriteOutcome> {
  return submitWrite({ type: 'updateAccount', changes });
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Returns a function that sends the device's time zone if the account's differs. It sends each
 * zone once, so two devices in different zones do not keep overwriting each other.
 */
export function createTimeZoneReporter(): () => void {
  let reportedTimeZone: string | null = null;
  return () => {
    const timeZone = getDeviceTimeZone();
    if (timeZone !== reportedTimeZone && timeZone !== getOptimisticData().account?.timeZone) {
      enqueueWrite({ type: 'updateAccount', changes: { timeZone } });
    }
    reportedTimeZone = timeZone;
  };
}
