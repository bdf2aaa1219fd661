import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  createVehicle,
  deleteVehicle,
  listVehicles,
  updateVehicle,
} from '../services/vehicleService';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';

export function useVehicles() {
  return useQuery({ queryKey: queryKeys.vehicles, queryFn: listVehicles, ...PERSISTED_QUERY });
}

/** Updates `vehicleId`, or creates a vehicle if it is undefined. */
export function useSaveVehicle(vehicleId) {
  return useApiMutation({
    mutationFn: (vehicle) =>
      vehicleId ? updateVehicle(vehicleId, vehicle) : createVehicle(vehicle),
    invalidatedKeys: [queryKeys.vehicles],
  });
}

export function useDeleteVehicle(vehicleId) {
  return useApiMutation({
    mutationFn: () => deleteVehicle(vehicleId),
    invalidatedKeys: [queryKeys.vehicles],
  });
}
