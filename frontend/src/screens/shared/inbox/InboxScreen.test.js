import { screen, waitFor } from '@testing-library/react-native';
import { buildTimestamp } from '../../../../test/builders/jobs';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import InboxScreen from './InboxScreen';

const MARK_READ_PATH = '/notifications/mark-read';

function buildNotification(overrides) {
  return {
    id: 'notification-1',
    kind: 'offer_received',
    title: 'New offer',
    body: 'A checked workshop offers a fixed price of €100.00.',
    jobId: 'job-1',
    createdAt: buildTimestamp(),
    readAt: null,
    ...overrides,
  };
}

function renderInbox(notifications = [buildNotification()]) {
  mockApi.onGet('/notifications').reply(200, buildPage(notifications));
  mockApi.onGet('/notifications/unread-count').reply(200, { count: notifications.length });
  mockApi.onPost(MARK_READ_PATH).reply(204);
  return renderScreen(InboxScreen);
}

test('says when the inbox is empty', async () => {
  await renderInbox([]);

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('shows one heading for each day', async () => {
  await renderInbox([
    buildNotification(),
    buildNotification({ id: 'notification-2' }),
    buildNotification({ id: 'notification-3', createdAt: '2020-03-02T12:00:00Z' }),
  ]);

  expect(await screen.findAllByText('TODAY')).toHaveLength(1);
  expect(screen.getByText('MON, 2 MAR 2020')).toBeOnTheScreen();
});

test('a tap opens the job', async () => {
  const { onNavigate } = await renderInbox();

  await pressButton(/New offer/);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' }));
});

test.each([
  [/New offer.*Unread/, { id: 'notification-1' }],
  ['Mark all as read', {}],
])('pressing %s marks the selection %j read', async (name, expectedSelection) => {
  await renderInbox();

  await pressButton(name);

  await waitFor(() =>
    expect(getRequestBodies('post', MARK_READ_PATH)).toEqual([expectedSelection]),
  );
});
