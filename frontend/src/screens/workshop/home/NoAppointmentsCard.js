import { ListCard, ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function NoAppointmentsCard() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        tone="neutral"
        title={t('workshopJobs.home.noAppointments')}
        subtitle={t('workshopJobs.home.noAppointmentsHint')}
      />
    </ListCard>
  );
}
