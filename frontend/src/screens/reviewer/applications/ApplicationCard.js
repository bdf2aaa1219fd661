import { StyleSheet } from 'react-native';
import CaseCard from '../../../components/approvals/CaseCard';
import MediaThumbnail from '../../../components/media/MediaThumbnail';
import { Badge } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, radius } from '../../../theme/tokens';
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
      left={<MediaThumbnail media={application.preview} style={styles.preview} />}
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

const styles = StyleSheet.create({
  preview: {
    width: 52,
    height: 70,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.small,
  },
});
