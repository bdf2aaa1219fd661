import { installTestAdapters } from '../../test/adapters';
import { CHAT_IDS } from '../../test/builders/chat';
import { enqueueMessage, restoreChatQueue, useChatQueueStore } from './chatQueueStore';
import { endLogin, useLoginStore } from './loginStore';
import { createUserStorage } from './userStorage';

const VERSION_1_STATE = {
  messages: [
    {
      idempotencyKey: 'key-1',
      jobId: 'job-1',
      workshopId: 'workshop-1',
      queuedAt: '2027-01-12T09:00:00.000Z',
      errorCode: null,
      kind: 'text',
      body: 'Stored',
    },
  ],
  drafts: { 'job-1:workshop-1': 'Unfinished' },
};

function listQueuedBodies() {
  return useChatQueueStore.getState().messages.map((message) => message.body);
}

beforeEach(async () => {
  installTestAdapters();
  useLoginStore.setState({ user: { id: 'user-1' } });
  const storedValue = JSON.stringify({ version: 1, state: VERSION_1_STATE });
  await createUserStorage('user-1').setItem('chatQueue', storedValue);
});

afterEach(endLogin);

test('reads a queue stored in format version 1', async () => {
  await restoreChatQueue('user-1');

  expect(useChatQueueStore.getState()).toEqual(VERSION_1_STATE);
});

test('puts a message sent during the restore behind the stored ones', async () => {
  const restore = restoreChatQueue('user-1');

  enqueueMessage(CHAT_IDS, { kind: 'text', body: 'New' });
  await restore;

  expect(listQueuedBodies()).toEqual(['Stored', 'New']);
});

test('a second restore duplicates nothing', async () => {
  await restoreChatQueue('user-1');

  await restoreChatQueue('user-1');

  expect(listQueuedBodies()).toEqual(['Stored']);
});

test('a sign-out clears the queue and the drafts', async () => {
  await restoreChatQueue('user-1');

  await endLogin();
  await restoreChatQueue('user-1');

  expect(useChatQueueStore.getState()).toEqual({ messages: [], drafts: {} });
});
