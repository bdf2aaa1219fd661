import { useChats } from '../../hooks/chatHooks';
import { useTranslation } from '../../i18n';
import { ListCard, Section } from '../ui';
import ChatRow from './ChatRow';

/** A driver's chats about one job. `excludedWorkshopIds` are those with a button elsewhere. */
export default function ChatList({ jobId, excludedWorkshopIds = [] }) {
  const { t } = useTranslation();
  const { data: chats = [] } = useChats(jobId);
  const listedChats = chats.filter((chat) => !excludedWorkshopIds.includes(chat.workshop.id));

  if (listedChats.length === 0) return null;
  return (
    <Section title={t('chat.listTitle')}>
      <ListCard>
        {listedChats.map((chat) => (
          <ChatRow key={chat.workshop.id} jobId={jobId} chat={chat} />
        ))}
      </ListCard>
    </Section>
  );
}
