import { useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '../../../api/ApiError';
import { useCreateRequest } from '../../../hooks/requestHooks';
import { buildRequestPosition } from '../../../utils/positionAccuracy';

const POSITION_REQUIRED = 'position_required';
const VEHICLE_REQUIRED = 'vehicle_required';

async function resolveLocation(device, postcode) {
  if (postcode.trim() !== '') return { postcode };
  const position = await device.refreshPosition();
  if (!position) throw new ApiError({ code: POSITION_REQUIRED });
  return buildRequestPosition(position);
}

/**
 * The mutation behind "Breakdown help". It takes a vehicle id, and uses the postcode unless that is
 * empty. With `needsVehicle` it opens the vehicle form instead, and sends when that returns.
 */
export function useEmergencyRequest({ device, getPostcode, needsVehicle, onPositionMissing }) {
  const navigation = useNavigation();
  const savedVehicleId = useRoute().params?.emergencyVehicleId;

  const mutation = useCreateRequest({
    async buildRequest(vehicleId) {
      const location = await resolveLocation(device, getPostcode());
      if (needsVehicle && !vehicleId) throw new ApiError({ code: VEHICLE_REQUIRED });
      // A retry needs no stable key, because the server returns the ongoing emergency.
      return { idempotencyKey: randomUUID(), type: 'emergency', vehicleId, ...location };
    },
    onCreated: (job) => navigation.navigate('Job', { jobId: job.id }),
    onError({ code }) {
      if (code === POSITION_REQUIRED) onPositionMissing();
      if (code === VEHICLE_REQUIRED) navigation.navigate('VehicleForm', { isForEmergency: true });
    },
  });

  const sendForSavedVehicle = useEffectEvent(() => {
    navigation.setParams({ emergencyVehicleId: undefined });
    mutation.mutate(savedVehicleId);
  });

  useEffect(() => {
    if (savedVehicleId) sendForSavedVehicle();
  }, [savedVehicleId]);

  const { error } = mutation;
  const isErrorResolved =
    error?.code === VEHICLE_REQUIRED || (error?.code === POSITION_REQUIRED && device.position);
  return { ...mutation, error: isErrorResolved ? null : error };
}
