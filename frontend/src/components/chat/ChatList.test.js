import { screen } from '@testing-library/react-native';
import { buildChat, CHAT_IDS } from '../../../test/builders/chat';
import { buildWorkshop } from '../../../test/builders/jobs';
import { buildPage, mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import ChatButton from './ChatButton';
import ChatList from './ChatList';

beforeEach(() => {
  const otherChat = buildChat({ workshop: buildWorkshop({ id: 'workshop-2', name: 'Autohilfe' }) });
  mockApi
    .onGet('/jobs/job-1/chats')
    .reply(200, buildPage([otherChat, buildChat({ unreadCount: 2 })]));
});

test('a row previews the last message and opens its chat', async () => {
  const { onNavigate } = await renderScreen(() => <ChatList jobId="job-1" />);

  await pressButton('Kfz-Service Spreetal · Is it a diesel? · 2 unread messages');

  expect(onNavigate).toHaveBeenCalledWith('Chat', CHAT_IDS);
});

test('the list omits excluded workshops', async () => {
  await renderScreen(() => <ChatList jobId="job-1" excludedWorkshopIds={['workshop-1']} />);

  expect(await screen.findByRole('button')).toHaveAccessibleName(/^Autohilfe/);
});

test("a chat's button announces the unread count of that chat", async () => {
  await renderScreen(() => <ChatButton {...CHAT_IDS} isIcon />);

  expect(await screen.findByRole('button', { name: 'Chat, 2 unread messages' })).toBeOnTheScreen();
});
