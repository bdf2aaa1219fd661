import { ConfirmSheet, ListCard, ListRow } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatDeadline } from '../../../../utils/dateLabels';

/** Asks before a start ahead of the appointment's day, and explains the location permission. */
export default function StartJobSheet({ job, action, isEarly, ...sheetProps }) {
  const { t } = useTranslation();
  const time = formatDeadline(job.appointmentAt);
  return (
    <ConfirmSheet
      isVisible
      variant="primary"
      title={isEarly ? t('workshopJobs.start.earlyTitle') : t('workshopJobs.start.sharingTitle')}
      message={isEarly && t('workshopJobs.start.earlyMessage', { time })}
      confirmLabel={t('common.continue')}
      {...sheetProps}
    >
      {action === 'start_driving' && (
        <ListCard>
          <ListRow
            icon="navigate"
            title={t('workshopJobs.start.scopeTitle')}
            subtitle={t('workshopJobs.sharing.scope')}
          />
          <ListRow
            icon="phone-portrait"
            title={t('workshopJobs.start.backgroundTitle')}
            subtitle={t('workshopJobs.start.backgroundMessage')}
          />
        </ListCard>
      )}
    </ConfirmSheet>
  );
}
