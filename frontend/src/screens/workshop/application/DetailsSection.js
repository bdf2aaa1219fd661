import { useNavigation } from '@react-navigation/native';
import { Button, KeyValueRow, ListCard, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatAddress, formatServices } from '../../../utils/workshopLabels';

/** The details among `values` that a reviewer checks, and the way to change them. */
export default function DetailsSection({ title, values, applicant: { application, allowedKind } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={title}>
      <ListCard>
        <KeyValueRow label={t('application.name')} value={values.name} />
        <KeyValueRow
          label={t('application.steps.address')}
          value={formatAddress({ ...values, ...values.pin })}
        />
        <KeyValueRow label={t('application.steps.services')} value={formatServices(values)} />
      </ListCard>
      {allowedKind !== null && (
        <Button
          variant="secondary"
          isCompact
          icon="create-outline"
          label={application ? t('application.editDetails') : t('application.requestChange')}
          onPress={() => navigation.navigate('ApplicationForm')}
        />
      )}
    </Section>
  );
}
