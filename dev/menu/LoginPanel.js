import {
  Avatar,
  Badge,
  EmptyState,
  ErrorNotice,
  ListCard,
  ListRow,
  QueryList,
} from '@pannio/frontend/src/components/ui';
import { createPasswordLogin } from '@pannio/frontend/src/services/accountService';
import { endLogin, startLogin, useCurrentUser } from '@pannio/frontend/src/stores/loginStore';
import { useMutation } from '@tanstack/react-query';
import { useDevList } from './useDevList';

async function switchLogin({ email, password }) {
  const login = await createPasswordLogin({ email, password });
  await endLogin();
  await startLogin(login);
}

export default function LoginPanel({ onDone }) {
  const loginsQuery = useDevList('/dev/logins');
  const currentEmail = useCurrentUser()?.email;
  const mutation = useMutation({ mutationFn: switchLogin, onSuccess: onDone });
  return (
    <QueryList
      query={loginsQuery}
      header={mutation.error && <ErrorNotice error={mutation.error} />}
      empty={
        <EmptyState icon="people" title="No test logins" message="The database has no seed data." />
      }
      renderItem={(login) => (
        <ListCard>
          <ListRow
            left={<Avatar name={login.label} />}
            title={login.label}
            subtitle={login.email}
            right={login.email === currentEmail && <Badge tone="success" label="Signed in" />}
            disabled={mutation.isPending}
            onPress={() => mutation.mutate(login)}
          />
        </ListCard>
      )}
    />
  );
}
