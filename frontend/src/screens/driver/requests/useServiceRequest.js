import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ApiError, NO_CONNECTION } from '../../../api/ApiError';
import { useCreateRequest } from '../../../hooks/requestHooks';
import { useIsOffline } from '../../../stores/connectionStore';
import { applyFieldErrors } from '../../../utils/forms';
import { buildRequestPosition } from '../../../utils/positionAccuracy';

/** The mutation that sends the values of the "Book service" `form` and opens the new job. */
export function useServiceRequest({ form, vehicle, device, uploader }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // One key for the form, so that sending again after a lost response creates no second job.
  const [idempotencyKey] = useState(() => randomUUID());

  function buildRequest({ windowStart, windowEnd, locationSource, postcode, ...values }) {
    if (!uploader.isSettled) {
      throw new ApiError({ code: isOffline ? NO_CONNECTION : 'uploads_unfinished' });
    }
    const position = locationSource === 'position' ? device.position : null;
    return {
      ...values,
      ...(position ? buildRequestPosition(position) : { postcode }),
      idempotencyKey,
      type: 'service',
      vehicleId: vehicle?.id,
      mediaIds: uploader.mediaIds,
      windowStart: dayjs(windowStart).startOf('day').toISOString(),
      windowEnd: dayjs(windowEnd).endOf('day').toISOString(),
    };
  }

  return useCreateRequest({
    buildRequest,
    onCreated: (job) => navigation.replace('Job', { jobId: job.id }),
    onError: (error) => applyFieldErrors(form, error),
  });
}
