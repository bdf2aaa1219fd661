import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { adapters } from '../adapters';
import { useLocationPermission } from './useLocationPermission';

const POSITION_QUERY_KEY = ['location', 'position'];
// About 10 m. A smaller change is GPS noise.
const MIN_MOVEMENT_DEGREES = 0.0001;

function storePosition(queryClient, position) {
  const { status, data } = queryClient.getQueryState(POSITION_QUERY_KEY);
  const isUnchanged =
    status === 'success' &&
    Math.hypot(position.lat - data.lat, position.lng - data.lng) < MIN_MOVEMENT_DEGREES;
  if (!isUnchanged) queryClient.setQueryData(POSITION_QUERY_KEY, position);
}

function usePositionWatch(isEnabled) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const startedWatch = adapters.location
      .watchPosition((position) => storePosition(queryClient, position))
      // The position query fails for the same reason and reports it.
      .catch(() => null);
    return () => {
      startedWatch.then((stopWatch) => stopWatch?.());
    };
  }, [isEnabled, queryClient]);
}

function getPositionStatus(permission, query) {
  if (permission.isChecking) return 'locating';
  if (!permission.isGranted) return 'denied';
  if (query.isSuccess) return 'ready';
  // A failed query is pending again while it is retried.
  return query.isFetched ? 'unavailable' : 'locating';
}

/**
 * The device's position, kept current while the screen is focused. `status` is "locating",
 * "denied", "unavailable" or "ready". `position` and `refreshPosition()` give null without one.
 */
export function useDevicePosition() {
  const permission = useLocationPermission();
  const query = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => adapters.location.getPosition(),
    enabled: permission.isGranted,
    retry: false,
  });
  usePositionWatch(useIsFocused() && permission.isGranted);
  const status = getPositionStatus(permission, query);

  async function refreshPosition() {
    if (status === 'denied') return null;
    const { isSuccess, data } = await query.refetch({ cancelRefetch: false });
    return isSuccess ? data : null;
  }

  return { status, position: status === 'ready' ? query.data : null, permission, refreshPosition };
}
