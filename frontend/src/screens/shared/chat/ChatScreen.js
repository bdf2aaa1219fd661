import { PlaceholderScreen, Screen } from '../../../components/ui';
import { useChat, useMessages } from '../../../hooks/chatHooks';
import { useJob } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import ChatHeader from './ChatHeader';
import Conversation from './Conversation';

export default function ChatScreen({ route }) {
  const { t } = useTranslation();
  const chatIds = route.params;
  const jobQuery = useJob(chatIds.jobId);
  const chatQuery = useChat(chatIds);
  const messagesQuery = useMessages(chatIds);
  const emptyQueries = [messagesQuery, jobQuery, chatQuery].filter((query) => !query.data);

  if (emptyQueries.length > 0) {
    const { isError, error } = emptyQueries[0];
    const refetchQueries = () => Promise.all(emptyQueries.map((query) => query.refetch()));
    return (
      <PlaceholderScreen
        title={t('chat.title')}
        query={{ isError, error, refetch: refetchQueries }}
      />
    );
  }

  return (
    <Screen
      header={<ChatHeader job={jobQuery.data} workshop={chatQuery.data.workshop} />}
      isScrollable={false}
    >
      <Conversation
        chatIds={chatIds}
        job={jobQuery.data}
        chat={chatQuery.data}
        messagesQuery={messagesQuery}
      />
    </Screen>
  );
}
