import { useState } from 'react';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { useSendEmailLink } from '../../hooks/accountHooks';
import { useServerTimeMs } from '../../hooks/useServerTimeMs';
import { useTranslation } from '../../i18n';
import { getServerTimeMs } from '../../stores/serverClockStore';
import { showToast } from '../../stores/toastStore';

const RESEND_DELAY_SECONDS = 30;

/** Sends `email` another code. After a sent email it counts down first. */
export default function ResendButton({ email, isInitiallyDelayed, onSent }) {
  const { t } = useTranslation();
  const mutation = useSendEmailLink();
  const [sentAtMs, setSentAtMs] = useState(() => (isInitiallyDelayed ? getServerTimeMs() : 0));
  const elapsedSeconds = Math.max(0, Math.floor((useServerTimeMs() - sentAtMs) / 1_000));
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function handleSent() {
    setSentAtMs(getServerTimeMs());
    showToast(t('emailCode.resent'));
    onSent();
  }

  if (seconds > 0) return <Notice icon="time" message={t('emailCode.resendIn', { seconds })} />;
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="text"
        icon="refresh"
        label={t('emailCode.resend')}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(email, { onSuccess: handleSent })}
      />
    </>
  );
}
