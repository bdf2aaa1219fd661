import CaseCard from '../../../components/approvals/CaseCard';
import DocumentThumbnail from '../../../components/media/DocumentThumbnail';
import { Badge } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import WaitingBadge from './WaitingBadge';

export default function ApplicationCard({ application, onPress }) {
  const { t } = useTranslation();
  const { kind, isResubmission, certificateCount, newCertificateCount } = application;
  const origin =
    kind === 'mechanic' ? application.applicantName : `${application.postcode} ${application.city}`;
  const isPartlyReplaced = newCertificateCount > 0 && newCertificateCount < certificateCount;
  const documents = isPartlyReplaced
    ? t('reviewer.newDocumentCount', { count: newCertificateCount })
    : t('reviewer.documentCount', { count: certificateCount });

  return (
    <CaseCard
      left={<DocumentThumbnail media={application.preview} height={70} />}
      title={application.name}
      subtitle={joinDetails(origin, documents)}
      onPress={onPress}
    >
      <WaitingBadge since={application.submittedAt} />
      {isResubmission ? (
        <Badge tone="neutral" label={t('reviewer.resubmitted')} />
      ) : (
        <Badge label={t(`reviewer.kinds.${kind}`)} />
      )}
      {application.hasDuplicates && (
        <Badge tone="warning" icon="alert-circle" label={t('reviewer.duplicate')} />
      )}
    </CaseCard>
  );
}
