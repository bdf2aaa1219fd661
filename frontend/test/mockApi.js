import AxiosMockAdapter from 'axios-mock-adapter';
import { apiClient } from '../src/api/client';
import { useConnectionStore } from '../src/stores/connectionStore';
import { useServerClockStore } from '../src/stores/serverClockStore';

export const mockApi = new AxiosMockAdapter(apiClient);

beforeEach(() => {
  mockApi.reset();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useServerClockStore.setState(useServerClockStore.getInitialState());
});

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function getRequestBodies(method, url) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}
