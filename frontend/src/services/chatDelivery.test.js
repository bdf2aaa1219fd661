import { installTestAdapters } from '../../test/adapters';
import { buildMessage, CHAT_IDS, MESSAGES_PATH } from '../../test/builders/chat';
import { getRequestBodies, mockApi } from '../../test/mockApi';
import { enqueueMessage, useChatQueueStore } from '../stores/chatQueueStore';
import { useConnectionStore } from '../stores/connectionStore';
import { startChatDelivery } from './chatDelivery';

let stopDelivery;

function enqueueTexts(...bodies) {
  mockApi.onPost(MESSAGES_PATH).reply(201, buildMessage());
  bodies.forEach((body) => enqueueMessage(CHAT_IDS, { kind: 'text', body }));
}

function listSentBodies() {
  return getRequestBodies('post', MESSAGES_PATH).map((request) => request.body);
}

beforeEach(() => {
  installTestAdapters();
  useChatQueueStore.setState(useChatQueueStore.getInitialState());
  stopDelivery = startChatDelivery(jest.fn());
});

afterEach(() => stopDelivery());

test('removes a delivered message from the queue', async () => {
  enqueueTexts('First');

  await jest.runAllTimersAsync();

  expect(useChatQueueStore.getState().messages).toEqual([]);
});

test('sends as soon as the network returns', async () => {
  useConnectionStore.setState({ isDeviceOnline: false });
  enqueueTexts('First', 'Second');
  await jest.advanceTimersByTimeAsync(100);

  useConnectionStore.setState({ isDeviceOnline: true });
  await jest.advanceTimersByTimeAsync(100);

  expect(listSentBodies()).toEqual(['First', 'Second']);
});

test('repeats the same request after a lost response', async () => {
  mockApi.onPost(MESSAGES_PATH).timeoutOnce();
  enqueueTexts('First');

  await jest.runAllTimersAsync();

  const [firstRequest, retry] = getRequestBodies('post', MESSAGES_PATH);
  expect(retry).toEqual(firstRequest);
});

test.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
])('keeps the order after status %i', async (status, code) => {
  mockApi.onPost(MESSAGES_PATH).replyOnce(status, { code });
  enqueueTexts('First', 'Second');

  await jest.runAllTimersAsync();

  expect(listSentBodies()).toEqual(['First', 'First', 'Second']);
});

test.each([
  [409, 'chat_read_only'],
  [500, 'internal_error'],
])('keeps a message that always gets status %i, and sends the next', async (status, code) => {
  mockApi.onPost(/workshop-2/).reply(status, { code });
  enqueueMessage({ ...CHAT_IDS, workshopId: 'workshop-2' }, { kind: 'text', body: 'Refused' });
  enqueueTexts('Second');

  await jest.runAllTimersAsync();

  expect(useChatQueueStore.getState().messages).toMatchObject([
    { body: 'Refused', errorCode: code },
  ]);
});

test('does not retry after it is stopped', async () => {
  mockApi.onPost(MESSAGES_PATH).networkErrorOnce();
  enqueueTexts('First');

  stopDelivery();
  await jest.runAllTimersAsync();

  expect(listSentBodies()).toEqual(['First']);
});
