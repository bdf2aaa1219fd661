import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getWorkshopProfile, listNearbyWorkshops } from '../services/workshopService';
import { queryKeys } from './queryKeys';

// About 100 m, so that GPS jitter does not start a new query.
const COORDINATE_DECIMALS = 3;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** Its `data` is the workshops around `position`, nearest first. It waits while that is null. */
export function useNearbyWorkshops(position) {
  const centre = position && {
    lat: roundCoordinate(position.lat),
    lng: roundCoordinate(position.lng),
  };
  return useQuery({
    queryKey: [...queryKeys.workshops, 'nearby', centre],
    queryFn: centre ? () => listNearbyWorkshops(centre) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useWorkshopProfile(workshopId) {
  return useQuery({
    queryKey: [...queryKeys.workshops, workshopId],
    queryFn: () => getWorkshopProfile(workshopId),
  });
}
