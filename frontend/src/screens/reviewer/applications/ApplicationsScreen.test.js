import { fireEvent, screen } from '@testing-library/react-native';
import { buildApplicationSummary } from '../../../../test/builders/approvals';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import ApplicationsScreen from './ApplicationsScreen';

const HOUR_MS = 3_600_000;

/** Only the unfiltered queue contains `items`. */
function renderQueue(items = [buildApplicationSummary()]) {
  const counts = { initial: 5, change: 2, mechanic: 2 };
  mockApi
    .onGet('/applications')
    .reply(({ params }) => [
      200,
      { ...buildPage(params.kind || params.search ? [] : items), counts },
    ]);
  return renderScreen(ApplicationsScreen, { role: 'reviewer' });
}

test('loads the list and its counts with one request', async () => {
  await renderQueue();

  await screen.findByText('9 waiting · oldest first');
  expect(mockApi.history.get).toHaveLength(1);
});

test.each([
  [0.51, 'Waiting 30 min'],
  [21.5, 'Waiting 21 h'],
  [50, 'Waiting 2 days'],
])('shows a waiting time of %d hours as "%s"', async (hours, expectedLabel) => {
  const submittedAt = new Date(Date.now() - hours * HOUR_MS).toISOString();

  await renderQueue([buildApplicationSummary({ submittedAt })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await renderQueue();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Changes 2' }));

  await screen.findByText('Nothing found');
  expect(mockApi.history.get.at(-1).params.kind).toBe('change');
});

test('restores the queue after a search without matches', async () => {
  await renderQueue();
  await pressButton('Search');
  await fillField('Search', 'kowalski');

  await pressButton('Show all');

  expect(await screen.findByText('Autohaus Lindner')).toBeOnTheScreen();
});

test('says when nothing is waiting', async () => {
  await renderQueue([]);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});
