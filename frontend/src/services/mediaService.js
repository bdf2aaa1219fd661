import { adapters } from '../adapters';
import { apiClient } from '../api/client';
import { MINUTE_MS } from '../utils/dateFormat';

const UPLOAD_TIMEOUTS_MS = { photo: 2 * MINUTE_MS, pdf: 5 * MINUTE_MS, video: 15 * MINUTE_MS };

/**
 * `onProgress` gets the fraction that has been sent.
 *
 * @returns {Promise<import('../api/schema').MediaResponse>}
 */
export async function uploadMedia({ file, signal, onProgress }) {
  const form = new FormData();
  form.append('file', await adapters.createUploadPart(file));
  const response = await apiClient.postForm('/media', form, {
    signal,
    timeout: UPLOAD_TIMEOUTS_MS[file.kind],
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  return response.data;
}
