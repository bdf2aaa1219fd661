import { screen, waitFor } from '@testing-library/react-native';
import { buildDecision, buildWorkshopCase } from '../../../../test/builders/approvals';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import {
  fillField,
  pressButton,
  pressSheetButton,
  renderScreen,
} from '../../../../test/renderScreen';
import WorkshopCaseScreen from './WorkshopCaseScreen';

const SUSPEND_PATH = '/workshops/workshop-1/suspend';
const UNINSURED_WORKSHOP = {
  status: 'suspended',
  missingKinds: ['liability_insurance'],
  allowedActions: [],
};

function renderWorkshopCase(overrides, decisions = []) {
  mockApi.onGet('/workshop-cases/workshop-1').reply(200, buildWorkshopCase(overrides));
  mockApi.onGet('/workshop-cases/workshop-1/decisions').reply(200, buildPage(decisions));
  return renderScreen(WorkshopCaseScreen, {
    role: 'reviewer',
    params: { workshopId: 'workshop-1' },
  });
}

async function submitSuspension(reason) {
  await pressButton('Suspend');
  await fillField('Reason for the workshop', reason);
  await pressSheetButton('Suspend');
}

test('requires a reason for a suspension', async () => {
  await renderWorkshopCase();

  await submitSuspension(' ');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('sends the reason for a suspension', async () => {
  mockApi.onPost(SUSPEND_PATH).reply(200, buildWorkshopCase());
  await renderWorkshopCase();

  await submitSuspension('Asked for cash.');

  await waitFor(() =>
    expect(getRequestBodies('post', SUSPEND_PATH)).toEqual([{ reason: 'Asked for cash.' }]),
  );
});

test('names the certificate that blocks reinstatement', async () => {
  await renderWorkshopCase(UNINSURED_WORKSHOP);

  expect(await screen.findByText(/renewal first: Liability insurance/)).toBeOnTheScreen();
});

test('disables "Reinstate" while a required certificate is missing', async () => {
  await renderWorkshopCase(UNINSURED_WORKSHOP);

  expect(await screen.findByRole('button', { name: 'Reinstate' })).toBeDisabled();
});

test('marks a log entry without a reviewer as automatic', async () => {
  await renderWorkshopCase({}, [
    buildDecision({ action: 'workshop_suspended', reviewerName: null }),
  ]);

  expect(await screen.findByText(/^Automatic/)).toBeOnTheScreen();
});
