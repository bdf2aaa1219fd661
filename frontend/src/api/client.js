import axios from 'axios';
import { adapters } from '../adapters';
import { setServerReachable, useConnectionStore } from '../stores/connectionStore';
import { endLogin, useLoginStore } from '../stores/loginStore';
import { recordServerTime } from '../stores/serverClockStore';
import { ApiError, NO_CONNECTION } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use((config) => {
  if (!useConnectionStore.getState().isDeviceOnline) throw new ApiError({ code: NO_CONNECTION });
  const { token } = useLoginStore.getState();
  config.baseURL = adapters.apiUrl;
  if (token) config.headers.Authorization ??= `Bearer ${token}`;
  return config;
});

apiClient.interceptors.response.use(handleResponse, handleFailure);

function handleResponse(response) {
  setServerReachable(true);
  if (response.data?.serverTime) recordServerTime(response.data.serverTime);
  return response;
}

async function handleFailure(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
  setServerReachable(Boolean(error.response));
  if (!error.response) throw new ApiError({ code: NO_CONNECTION, message: error.message });

  const { status, data } = error.response;
  // A late refusal of an earlier token must not end the current login.
  const usedCurrentToken =
    error.config.headers.Authorization === `Bearer ${useLoginStore.getState().token}`;
  if (data?.code === 'unauthenticated' && usedCurrentToken) await endLogin();
  // A proxy in front of the API answers without an error code.
  throw new ApiError(data?.code ? { ...data, status } : { code: 'service_unavailable', status });
}
