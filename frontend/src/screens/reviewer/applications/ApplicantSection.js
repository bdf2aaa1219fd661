import { useNavigation } from '@react-navigation/native';
import ContactCard from '../../../components/approvals/ContactCard';
import { ListRow, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function ApplicantSection({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workshopId, phone, description } = application;
  return (
    <Section title={t('reviewer.applicant')}>
      <ContactCard
        name={application.applicantName}
        email={application.applicantEmail}
        {...(application.kind !== 'mechanic' && { phone, description })}
      >
        <ListRow
          icon="business"
          title={application.name}
          subtitle={t('reviewer.openWorkshop')}
          onPress={() => navigation.navigate('WorkshopCase', { workshopId })}
        />
      </ContactCard>
    </Section>
  );
}
