import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildChat, buildMessage, CHAT_IDS, MESSAGES_PATH } from '../../../../test/builders/chat';
import { buildJob, buildOffer, buildTimestamp } from '../../../../test/builders/jobs';
import { buildMedia } from '../../../../test/builders/media';
import { chooseFromLibrary } from '../../../../test/mediaPicker';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import { useChatDelivery } from '../../../hooks/chatHooks';
import { useChatQueueStore } from '../../../stores/chatQueueStore';
import ChatScreen from './ChatScreen';
import MessageRow from './MessageRow';

jest.mock('./MessageRow', () => jest.fn(jest.requireActual('./MessageRow').default));

const MARK_READ_PATH = `${MESSAGES_PATH}/mark-read`;
const ACCEPTING_JOB = { allowedActions: ['accept_offer'] };

function ChatWithDelivery(screenProps) {
  useChatDelivery();
  return <ChatScreen {...screenProps} />;
}

async function renderChat({ messages = [buildMessage()], nextCursor, chat, job, role } = {}) {
  mockApi.onGet('/jobs/job-1').reply(200, buildJob(job));
  mockApi.onGet('/jobs/job-1/chats').reply(200, buildPage([buildChat(chat)]));
  mockApi.onGet(MESSAGES_PATH).reply(200, buildPage(messages, nextCursor));
  mockApi.onPost(MARK_READ_PATH).reply(204);
  const result = await renderScreen(ChatWithDelivery, { params: CHAT_IDS, role });
  // Gifted Chat renders nothing before its first layout.
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 700 } } };
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', layoutEvent);
  return result;
}

function buildOfferCard(overrides) {
  return buildMessage({ kind: 'offer', body: null, offer: buildOffer(overrides) });
}

function typeText(text) {
  return fillField('Message', text);
}

beforeEach(() => {
  useChatQueueStore.setState(useChatQueueStore.getInitialState());
  focusManager.setFocused(true);
});

test('disables "Send" for blank text', async () => {
  await renderChat();

  await typeText(' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a keystroke renders no message again', async () => {
  await renderChat();
  MessageRow.mockClear();

  await typeText('P');

  expect(MessageRow).not.toHaveBeenCalled();
});

test('keeps the draft when the chat is opened again', async () => {
  await renderChat();
  await typeText('Petr');
  await screen.unmount();

  await renderChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Petr');
});

test('shows text as sending until the server accepts it', async () => {
  mockApi.onPost(MESSAGES_PATH).reply(() => new Promise(() => {}));
  await renderChat();
  await typeText('Petrol.');

  await pressButton('Send');

  expect(screen.getByText('Petrol.')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('"Try again" resends a refused message', async () => {
  mockApi.onPost(MESSAGES_PATH).reply(404, { code: 'not_found' });
  await renderChat();
  await typeText('Petrol.');
  await pressButton('Send');

  await pressButton('Try again');

  await waitFor(() => expect(getRequestBodies('post', MESSAGES_PATH)).toHaveLength(2));
});

test('sends a photo once it is uploaded', async () => {
  mockApi.onPost('/media').reply(201, buildMedia());
  mockApi.onPost(MESSAGES_PATH).reply(201, buildMessage({ id: 'message-2' }));
  await renderChat();

  await pressButton('Add a photo or video');
  await chooseFromLibrary();

  await waitFor(() =>
    expect(getRequestBodies('post', MESSAGES_PATH)).toMatchObject([
      { kind: 'photo', mediaId: 'media-1' },
    ]),
  );
});

test('a video opens in the viewer', async () => {
  const media = buildMedia({ kind: 'video' });
  const { onNavigate } = await renderChat({ messages: [buildMessage({ body: null, media })] });

  await pressButton('Video');

  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', { media: [media] });
});

test('"Accept" leads to Payment Hold', async () => {
  const { onNavigate } = await renderChat({ messages: [buildOfferCard()], job: ACCEPTING_JOB });

  await pressButton('Accept €100.00');

  expect(onNavigate).toHaveBeenCalledWith('PaymentHold', { jobId: 'job-1', offerId: 'offer-1' });
});

test.each([
  ['Replaced', { status: 'superseded' }],
  ['Withdrawn', { status: 'withdrawn' }],
  ['Expired', { status: 'open', expiresAt: buildTimestamp(-1) }],
])('an offer shown as "%s" cannot be accepted', async (label, overrides) => {
  await renderChat({ messages: [buildOfferCard(overrides)], job: ACCEPTING_JOB });

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
});

test('a workshop reaches the offer form', async () => {
  const job = { allowedActions: ['send_offer'] };
  const { onNavigate } = await renderChat({ role: 'workshop_member', job });

  await pressButton('Send offer');

  expect(onNavigate).toHaveBeenCalledWith('SendOffer', { jobId: 'job-1' });
});

test('a closed chat has no input', async () => {
  await renderChat({ chat: { isReadOnly: true } });

  expect(screen.getByText(/This chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('marks messages read only once the app is in the foreground', async () => {
  focusManager.setFocused(false);
  await renderChat({ chat: { unreadCount: 1 } });
  expect(getRequestBodies('post', MARK_READ_PATH)).toHaveLength(0);

  await act(() => focusManager.setFocused(true));

  await waitFor(() => expect(getRequestBodies('post', MARK_READ_PATH)).toHaveLength(1));
});

test('loads earlier messages', async () => {
  await renderChat({ nextCursor: 'cursor-1' });
  const olderMessage = buildMessage({ id: 'message-0', body: 'Hello.' });
  mockApi.onGet(MESSAGES_PATH).reply(200, buildPage([olderMessage]));

  await pressButton('Earlier messages');

  expect(await screen.findByText('Hello.')).toBeOnTheScreen();
});

test('a long chat mounts a bounded number of rows', async () => {
  const messages = Array.from({ length: 1_000 }, (_, index) => buildMessage({ id: `id-${index}` }));

  await renderChat({ messages });

  expect(screen.getAllByText('Is it a diesel?').length).toBeLessThanOrEqual(30);
});
