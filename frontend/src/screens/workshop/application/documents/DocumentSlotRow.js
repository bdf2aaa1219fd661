import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import CertificateRow from '../../../../components/certificates/CertificateRow';
import RejectionNotice from '../../../../components/certificates/RejectionNotice';
import { Button, Column, Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { spacing } from '../../../../theme/tokens';
import { CERTIFICATE_ICONS, getCertificateTitle } from '../../../../utils/certificateLabels';
import DocumentBadge from './DocumentBadge';

/** A document with its verdict and, where it needs one, the reason and the way to replace it. */
export default function DocumentSlotRow({ slot, isEditable }) {
  const { requirement, certificate, index, problem } = slot;
  const { media, verdict, reasonCode, reason, isExpired, isExpiringSoon } = certificate;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRejected = verdict === 'rejected';
  const needsNewFile = isEditable && Boolean(problem || isRejected || isExpiringSoon);
  const needsNewDates = isExpired || isExpiringSoon || reasonCode === 'expired';

  function openForm(params) {
    navigation.navigate('CertificateForm', { requirement, index, ...params });
  }

  function openViewer() {
    navigation.navigate('MediaViewer', { media: [media], title: getCertificateTitle(certificate) });
  }

  return (
    <>
      <CertificateRow
        certificate={certificate}
        icon={media ? undefined : CERTIFICATE_ICONS[certificate.kind]}
        {...((certificate.isUnsent || isRejected) && {
          subtitle: certificate.fileName ?? media.fileName,
        })}
        right={!certificate.isFileDeleted && <DocumentBadge certificate={certificate} />}
        onPress={isEditable ? () => openForm({ media }) : openViewer}
      />
      {(isRejected || needsNewFile) && (
        <Column gap="sm" style={styles.actions}>
          {isRejected && <RejectionNotice reasonCode={reasonCode} reason={reason} />}
          {problem === 'fileDeleted' && (
            <Notice tone="warning" message={t('application.uploadLost')} />
          )}
          {needsNewFile && (
            <Button
              variant="secondary"
              isCompact
              icon="cloud-upload-outline"
              label={t('application.replaceDocument')}
              onPress={() => openForm({ needsNewDates })}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
