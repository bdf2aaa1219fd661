import { StyleSheet } from 'react-native';
import CertificateRow from '../../../components/certificates/CertificateRow';
import RejectionNotice from '../../../components/certificates/RejectionNotice';
import { AppText, Column } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { getCertificateTitle } from '../../../utils/certificateLabels';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { formatAddress } from '../../../utils/workshopLabels';
import DocumentPreview from './DocumentPreview';
import VerdictButtons from './VerdictButtons';

/** One document's row and, when expanded, its preview, what to check and the verdict buttons. */
export default function CertificateCheck({
  application,
  certificate,
  isExpanded,
  isCheckable,
  onToggle,
  onChecked,
}) {
  const { t } = useTranslation();
  const { kind, issuedOn, expiresOn } = certificate;
  const { name, applicantName } = application;
  const title =
    kind === 'qualification'
      ? t('reviewer.mechanicNamed', { name: applicantName })
      : getCertificateTitle(certificate);
  const issueDate = t('certificates.issuedOn', { date: formatDate(issuedOn) });
  const statedDetails = joinDetails(
    t('common.quoted', { text: certificate.title }),
    expiresOn ? issueDate : t('reviewer.noStatedExpiry'),
    certificate.isCarriedOver && t('reviewer.verifiedEarlier'),
  );

  return (
    <>
      <CertificateRow
        certificate={certificate}
        title={title}
        subtitle={joinDetails(
          expiresOn ? t('reviewer.statedExpiry', { date: formatDate(expiresOn) }) : issueDate,
          !certificate.isRequired && t('reviewer.optional'),
        )}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <Column style={styles.details}>
          <DocumentPreview media={certificate.media} title={title} />
          <Column gap="xs">
            <AppText variant="captionStrong">{statedDetails}</AppText>
            {isCheckable && (
              <AppText variant="caption" isMuted>
                {t(`reviewer.checks.${kind}`, {
                  name,
                  applicantName,
                  address: formatAddress(application),
                })}
              </AppText>
            )}
          </Column>
          {certificate.verdict === 'rejected' && (
            <RejectionNotice reasonCode={certificate.reasonCode} reason={certificate.reason} />
          )}
          {isCheckable && (
            <VerdictButtons
              application={application}
              certificate={certificate}
              title={title}
              onChecked={onChecked}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
