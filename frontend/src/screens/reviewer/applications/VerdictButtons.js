import { Button, ErrorNotice, Row } from '../../../components/ui';
import { useSetVerdict } from '../../../hooks/approvalHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import RejectionSheet from './RejectionSheet';

export default function VerdictButtons({ application, certificate, title, onChecked }) {
  const { t } = useTranslation();
  const rejectionSheet = useDisclosure();

  function finishCheck() {
    rejectionSheet.onClose();
    onChecked();
  }

  const verification = useSetVerdict(application.id, certificate.id, 'verify', finishCheck);
  const rejection = useSetVerdict(application.id, certificate.id, 'reject', finishCheck);
  const reopening = useSetVerdict(application.id, certificate.id, 'reopen', rejectionSheet.onClose);

  if (certificate.verdict !== 'pending') {
    return (
      <>
        <ErrorNotice error={reopening.error} />
        <Button
          variant="secondary"
          isCompact
          icon="arrow-undo"
          label={t('reviewer.checkAgain')}
          isBusy={reopening.isPending}
          onPress={reopening.mutate}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={verification.error} />
      <Row wrap gap="sm">
        <Button
          variant="dangerSecondary"
          isCompact
          flex={1}
          icon="close"
          label={t('verdicts.rejected')}
          isDisabled={verification.isPending}
          onPress={rejectionSheet.onOpen}
        />
        <Button
          variant="success"
          isCompact
          flex={1}
          icon="checkmark"
          label={t('reviewer.verify')}
          isBusy={verification.isPending}
          onPress={verification.mutate}
        />
      </Row>
      <RejectionSheet
        {...rejectionSheet}
        title={t('reviewer.problemTitle')}
        message={title}
        confirmLabel={t('reviewer.markProblem')}
        applicationKind={application.kind}
        mutation={rejection}
      />
    </>
  );
}
