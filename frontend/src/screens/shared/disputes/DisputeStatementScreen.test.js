import { screen } from '@testing-library/react-native';
import { buildDispute } from '../../../../test/builders/disputes';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import DisputeStatementScreen from './DisputeStatementScreen';

const STATEMENT_URL = '/jobs/job-1/dispute/statement';
const STATEMENT = 'The rear pads were still good.';

async function renderFilledForm() {
  mockApi.onGet('/jobs/job-1/dispute').reply(200, buildDispute({ canAddStatement: true }));
  await renderScreen(DisputeStatementScreen, {
    role: 'workshop_member',
    params: { jobId: 'job-1' },
  });
  await fillField('What happened?', STATEMENT);
}

test("sends the workshop's statement", async () => {
  mockApi.onPost(STATEMENT_URL).reply(200, buildDispute());
  await renderFilledForm();

  await pressButton('Send statement');

  expect(getRequestBodies('post', STATEMENT_URL)).toEqual([{ statement: STATEMENT }]);
});

test('asks before discarding an unsent statement', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
