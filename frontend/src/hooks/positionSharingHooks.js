import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY } from '../api/queryClient';
import { listTrackedJobIds } from '../services/trackingService';
import { useIsOffline } from '../stores/connectionStore';
import {
  PING_INTERVAL_MS,
  setSharedJobs,
  usePositionSharingStore,
} from '../stores/positionSharingStore';
import { queryKeys } from './queryKeys';
import { useLocationPermission } from './useLocationPermission';
import { useServerTimeMs } from './useServerTimeMs';

const PING_TIMEOUT_MS = 3 * PING_INTERVAL_MS;

/** Shares the position for as long as the server lists the mechanic as on the way to a job. */
export function usePositionSharing() {
  const { isChecking, isGranted } = useLocationPermission();
  const { data: jobIds } = useQuery({
    queryKey: [...queryKeys.jobLists, 'tracked'],
    queryFn: listTrackedJobIds,
    // Sharing must also resume after a restart without a connection.
    ...PERSISTED_QUERY,
  });

  useEffect(() => {
    if (!jobIds || isChecking) return undefined;
    const applySharedJobs = () => setSharedJobs(isGranted ? jobIds : []);
    applySharedJobs();
    // Updates cannot start in the background or while the phone's location is switched off.
    return focusManager.subscribe((isFocused) => isFocused && applySharedJobs());
  }, [jobIds, isChecking, isGranted]);
}

/**
 * Returns "active" while pings reach the server, else "starting", "denied", "offline" or
 * "unavailable".
 */
export function useSharingStatus(jobId) {
  const { isChecking, isGranted } = useLocationPermission();
  const { jobIds, startedAtMs, lastPingAtMs } = usePositionSharingStore();
  const isOffline = useIsOffline();
  const nowMs = useServerTimeMs(PING_INTERVAL_MS / 2);

  if (!isChecking && !isGranted) return 'denied';
  if (isOffline) return 'offline';
  if (!jobIds?.includes(jobId)) return 'starting';
  if (nowMs - lastPingAtMs < PING_TIMEOUT_MS) return 'active';
  return nowMs - startedAtMs < PING_TIMEOUT_MS ? 'starting' : 'unavailable';
}
