import ApplicationCaseScreen from '../src/screens/reviewer/applications/ApplicationCaseScreen';
import { buildApplicationCase } from './builders/approvals';
import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

export const CASE_PATH = '/applications/application-1';

export function mockApplicationCase(overrides) {
  mockApi.onGet(CASE_PATH).reply(200, buildApplicationCase(overrides));
}

export function renderApplicationCase(overrides, params) {
  mockApplicationCase(overrides);
  return renderScreen(ApplicationCaseScreen, {
    role: 'reviewer',
    params: { applicationId: 'application-1', ...params },
  });
}
