import {
  AppText,
  Button,
  Card,
  Column,
  EmptyState,
  QueryList,
} from '@pannio/frontend/src/components/ui';
import { useDevList } from './useDevList';

const SIGN_IN_PATH_PATTERN = /\/sign-in\S+/;

export default function EmailPanel({ onOpenPath, onDone }) {
  const emailsQuery = useDevList('/dev/emails');

  function openSignInLink(text) {
    onOpenPath(text.match(SIGN_IN_PATH_PATTERN)[0]);
    onDone();
  }

  return (
    <QueryList
      query={emailsQuery}
      empty={<EmptyState icon="mail" title="No mail" message="Mail to any address appears here." />}
      renderItem={({ to, subject, text }) => (
        <Card>
          <Column gap="xxs">
            <AppText variant="heading">{subject}</AppText>
            <AppText variant="caption" isMuted>
              To {to}
            </AppText>
          </Column>
          <AppText selectable variant="caption">
            {text}
          </AppText>
          {SIGN_IN_PATH_PATTERN.test(text) && (
            <Button isCompact label="Open the link" onPress={() => openSignInLink(text)} />
          )}
        </Card>
      )}
    />
  );
}
