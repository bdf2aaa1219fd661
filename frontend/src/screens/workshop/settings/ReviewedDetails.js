import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { buildApplicationValues } from '../application/applicationValues';
import DetailsSection from '../application/DetailsSection';
import DocumentSlotRow from '../application/documents/DocumentSlotRow';

/** The approved details and the certificates in force, which only a reviewer can change. */
export default function ReviewedDetails({ applicant }) {
  const { workshop, approval } = applicant;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <DetailsSection
        title={t('workshopSettings.reviewedFields')}
        applicant={applicant}
        values={buildApplicationValues(workshop, approval.certificates)}
      />
      <Section title={t('application.steps.documents')}>
        <ListCard>
          {approval.certificates.map((certificate) => (
            <DocumentSlotRow key={certificate.id} slot={{ certificate }} isEditable={false} />
          ))}
        </ListCard>
        <Button
          variant="secondary"
          isCompact
          icon="cloud-upload-outline"
          label={t('workshopSettings.manageDocuments')}
          onPress={() => navigation.navigate('ApplicationStatus')}
        />
      </Section>
    </>
  );
}
