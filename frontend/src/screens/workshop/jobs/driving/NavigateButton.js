import { Button } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { openMapsApp } from '../../../../utils/externalApps';

export default function NavigateButton({ job, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="navigate-outline"
      label={t('workshopJobs.drive.navigate')}
      onPress={() => openMapsApp(job)}
      {...buttonProps}
    />
  );
}
