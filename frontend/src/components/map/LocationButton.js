import { useMutation } from '@tanstack/react-query';
import { useTranslation } from '../../i18n';
import { Button } from '../ui';

/** The next step towards a position: <LocationButton device={useDevicePosition()} /> */
export default function LocationButton({ device, variant }) {
  const { t } = useTranslation();
  const { isGranted, canAskAgain, requestPermission } = device.permission;
  const attempt = useMutation({
    mutationFn: isGranted ? device.refreshPosition : requestPermission,
  });
  const permissionLabel = canAskAgain ? t('location.allow') : t('common.openSettings');
  return (
    <Button
      variant={variant}
      isCompact
      label={isGranted ? t('location.retry') : permissionLabel}
      isBusy={attempt.isPending}
      onPress={attempt.mutate}
    />
  );
}
