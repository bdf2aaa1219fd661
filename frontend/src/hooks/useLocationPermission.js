import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { adapters } from '../adapters';

const PERMISSION_QUERY_KEY = ['location', 'permission'];

/**
 * The location permission, checked again whenever the app resumes. `requestPermission` resolves to
 * whether it is granted, and opens Settings once the system no longer asks.
 */
export function useLocationPermission() {
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => adapters.location.getPermission(),
  });
  const { isGranted = false, canAskAgain = true } = data ?? {};

  async function requestPermission() {
    if (!isGranted && !canAskAgain) {
      await Linking.openSettings();
      return false;
    }
    const permission = await adapters.location.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission.isGranted;
  }

  return { isChecking: isPending, isGranted, canAskAgain, requestPermission };
}
