import { Linking, StyleSheet } from 'react-native';
import { Button, Notice } from '../../../../components/ui';
import { useSharingStatus } from '../../../../hooks/positionSharingHooks';
import { useLocationPermission } from '../../../../hooks/useLocationPermission';
import { useTranslation } from '../../../../i18n';
import { colors } from '../../../../theme/tokens';

/** Says why the driver cannot see the mechanic. The offline banner covers a lost connection. */
export default function SharingNotice({ jobId }) {
  const { t } = useTranslation();
  const status = useSharingStatus(jobId);
  const { canAskAgain, requestPermission } = useLocationPermission();
  if (status !== 'denied' && status !== 'unavailable') return null;

  const canRequest = status === 'denied' && canAskAgain;
  return (
    <Notice
      tone="warning"
      title={t('workshopJobs.sharing.failureTitle')}
      message={t(`workshopJobs.sharingFailures.${status}`)}
    >
      <Button
        variant="secondary"
        isCompact
        label={canRequest ? t('workshopJobs.sharing.allow') : t('common.openSettings')}
        style={styles.button}
        onPress={canRequest ? requestPermission : () => Linking.openSettings()}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.surface } });
