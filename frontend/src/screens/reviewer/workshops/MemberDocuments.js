import { useNavigation } from '@react-navigation/native';
import CertificateRow from '../../../components/certificates/CertificateRow';
import { ListCard, ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getCertificateTitle } from '../../../utils/certificateLabels';

/** A member's pending application and certificates in force, below the row in `children`. */
export default function MemberDocuments({ member, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationId = member.pendingApplicationId;

  function openDocument(certificate) {
    const title = getCertificateTitle(certificate);
    navigation.navigate('MediaViewer', { media: [certificate.media], title });
  }

  return (
    <ListCard>
      {children}
      {applicationId !== null && (
        <ListRow
          icon="time"
          tone="warning"
          title={t('reviewer.openApplication')}
          onPress={() =>
            navigation.navigate('ApplicationCase', { applicationId, shouldReturn: true })
          }
        />
      )}
      {member.certificates.map((certificate) => (
        <CertificateRow
          key={certificate.id}
          certificate={certificate}
          onPress={() => openDocument(certificate)}
        />
      ))}
    </ListCard>
  );
}
