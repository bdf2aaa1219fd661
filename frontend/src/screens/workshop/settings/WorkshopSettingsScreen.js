import { PlaceholderScreen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useApplicant } from '../application/useApplicant';
import WorkshopSettingsForm from './WorkshopSettingsForm';

export default function WorkshopSettingsScreen() {
  const { t } = useTranslation();
  const { applicant, query } = useApplicant();

  if (!applicant) return <PlaceholderScreen title={t('workshopSettings.title')} query={query} />;
  return <WorkshopSettingsForm applicant={applicant} />;
}
