import { EmptyState, ListCard, ListRow, QueryList } from '@pannio/frontend/src/components/ui';
import { getDeviceToken, tapPush } from '../adapters/pushService';
import { useDevList } from './useDevList';

async function getDeviceParams() {
  return { deviceToken: await getDeviceToken() };
}

export default function PushPanel({ onDone }) {
  const pushesQuery = useDevList('/dev/pushes', getDeviceParams);

  function openPush(data) {
    tapPush(data);
    onDone();
  }

  return (
    <QueryList
      query={pushesQuery}
      empty={
        <EmptyState
          icon="notifications"
          title="No pushes"
          message="Pushes to this device appear here. Tap one to open it."
        />
      }
      renderItem={({ title, body, data }) => (
        <ListCard>
          <ListRow
            icon="notifications"
            title={title}
            subtitle={body}
            onPress={() => openPush(data)}
          />
        </ListCard>
      )}
    />
  );
}
