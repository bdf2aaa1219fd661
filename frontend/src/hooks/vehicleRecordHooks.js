import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  deleteServiceRecord,
  deleteVehicleDocument,
  listServiceRecords,
  listVehicleDocuments,
  saveServiceRecord,
  saveVehicleDocument,
} from '../services/vehicleRecordService';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const buildDocumentsKey = (vehicleId) => [...queryKeys.vehicles, vehicleId, 'documents'];
const buildRecordsKey = (vehicleId) => [...queryKeys.vehicles, vehicleId, 'serviceRecords'];

export function useVehicleDocuments(vehicleId) {
  return useQuery({
    queryKey: buildDocumentsKey(vehicleId),
    queryFn: () => listVehicleDocuments(vehicleId),
    ...PERSISTED_QUERY,
  });
}

/** Updates `documentId`, or creates a document if it is undefined. */
export function useSaveVehicleDocument(vehicleId, documentId) {
  return useApiMutation({
    mutationFn: (fields) => saveVehicleDocument(vehicleId, { id: documentId, ...fields }),
    invalidatedKeys: [buildDocumentsKey(vehicleId)],
  });
}

export function useDeleteVehicleDocument(vehicleId, documentId) {
  return useApiMutation({
    mutationFn: () => deleteVehicleDocument(vehicleId, documentId),
    invalidatedKeys: [buildDocumentsKey(vehicleId)],
  });
}

export function useServiceRecords(vehicleId) {
  return usePagedQuery({
    queryKey: buildRecordsKey(vehicleId),
    fetchPage: (cursor) => listServiceRecords(vehicleId, cursor),
    ...PERSISTED_QUERY,
  });
}

/** Updates `recordId`, or creates a record if it is undefined. */
export function useSaveServiceRecord(vehicleId, recordId) {
  const [idempotencyKey] = useState(() => randomUUID());
  const identity = recordId ? { id: recordId } : { idempotencyKey };
  return useApiMutation({
    mutationFn: (fields) => saveServiceRecord(vehicleId, { ...identity, ...fields }),
    invalidatedKeys: [buildRecordsKey(vehicleId)],
  });
}

export function useDeleteServiceRecord(vehicleId, recordId) {
  return useApiMutation({
    mutationFn: () => deleteServiceRecord(vehicleId, recordId),
    invalidatedKeys: [buildRecordsKey(vehicleId)],
  });
}
