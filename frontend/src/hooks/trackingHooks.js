import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { getLatestPing } from '../services/trackingService';
import { queryKeys } from './queryKeys';

// A slow response can arrive after the socket has delivered a newer ping.
function keepNewerPing(cachedPing, ping) {
  const isOutdated = cachedPing && (!ping || Date.parse(ping.at) < Date.parse(cachedPing.at));
  return isOutdated ? cachedPing : replaceEqualDeep(cachedPing, ping);
}

/** `data` is null before the first ping. It is current only while the job is `en_route`. */
export function useLatestPing(jobId) {
  return useQuery({
    queryKey: queryKeys.latestPing(jobId),
    queryFn: () => getLatestPing(jobId),
    structuralSharing: keepNewerPing,
  });
}
