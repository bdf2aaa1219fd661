import RejectionNotice from '../../../../components/certificates/RejectionNotice';
import { AppText, Card, Column, Skeleton, Timeline } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { buildTimelineSteps, getStage, getStageTitle } from './progress';

function isReasonShownAtDocument({ reasonCode, reason, certificates }) {
  return certificates.some(
    (certificate) =>
      certificate.reasonCode === reasonCode && (!reason || certificate.reason === reason),
  );
}

export default function ProgressCard({ applicant, documents }) {
  const { application } = applicant;
  const { t } = useTranslation();

  if (documents.query.isPending) return <Skeleton shape="row" />;
  const stage = getStage(applicant, documents);
  return (
    <Card>
      <Column gap="xs" aria-live="polite">
        <AppText role="heading" variant="title">
          {getStageTitle(stage, documents)}
        </AppText>
        <AppText isMuted>{t(`approval.messages.${stage}`)}</AppText>
      </Column>
      {application?.status === 'rejected' && !isReasonShownAtDocument(application) && (
        <RejectionNotice reasonCode={application.reasonCode} reason={application.reason} />
      )}
      <Timeline steps={buildTimelineSteps(stage, applicant)} />
    </Card>
  );
}
