import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import RejectionNotice from '../../../../components/certificates/RejectionNotice';
import VerdictBadge from '../../../../components/certificates/VerdictBadge';
import MediaThumbnail from '../../../../components/media/MediaThumbnail';
import { Badge, Button, Column, ListRow, Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { radius, spacing } from '../../../../theme/tokens';
import { getCertificateTitle } from '../../../../utils/certificateLabels';
import { formatDate } from '../../../../utils/dateFormat';

/** A document with its verdict and, where it needs one, the reason and the way to replace it. */
export default function DocumentRow({ slot, isEditable }) {
  const { requirement, certificate, index, problem } = slot;
  const { media, issuedOn, expiresOn, isUnsent, isExpired, isExpiringSoon } = certificate;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getCertificateTitle(certificate);
  const isRejected = certificate.verdict === 'rejected';
  const needsNewFile = isEditable && Boolean(problem || isRejected || isExpiringSoon);
  const needsNewDates = isExpired || isExpiringSoon || certificate.reasonCode === 'expired';

  function getSubtitle() {
    if (isUnsent) return certificate.fileName;
    if (isRejected) return media.fileName;
    return expiresOn
      ? t('certificates.validUntil', { date: formatDate(expiresOn) })
      : t('certificates.issuedOn', { date: formatDate(issuedOn) });
  }

  function openDocument() {
    if (isEditable) navigation.navigate('CertificateForm', { requirement, index, media });
    else navigation.navigate('MediaViewer', { media: [media], title });
  }

  return (
    <>
      <ListRow
        left={<MediaThumbnail media={media} kind="pdf" style={styles.thumbnail} />}
        title={title}
        subtitle={getSubtitle()}
        right={
          isUnsent && !isExpired ? (
            !problem && <Badge icon="checkmark" label={t('application.ready')} />
          ) : (
            <VerdictBadge certificate={certificate} />
          )
        }
        onPress={openDocument}
      />
      {(isRejected || needsNewFile) && (
        <Column gap="sm" style={styles.actions}>
          {isRejected && (
            <RejectionNotice reasonCode={certificate.reasonCode} reason={certificate.reason} />
          )}
          {problem === 'lost' && <Notice tone="warning" message={t('application.uploadLost')} />}
          {needsNewFile && (
            <Button
              variant="secondary"
              isCompact
              icon="cloud-upload-outline"
              label={t('application.replaceDocument')}
              onPress={() =>
                navigation.navigate('CertificateForm', { requirement, index, needsNewDates })
              }
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 36, height: 46, marginHorizontal: spacing.xs, borderRadius: radius.small },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
