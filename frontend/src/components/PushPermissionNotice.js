import { Linking, StyleSheet } from 'react-native';
import { usePushPermission, useRequestPushPermission } from '../hooks/pushHooks';
import { useTranslation } from '../i18n';
import { useCurrentUser } from '../stores/loginStore';
import { colors } from '../theme/tokens';
import { Button, Notice } from './ui';

/**
 * Explains what pushes are for before the system asks. It renders nothing once they are allowed.
 * `isApplicant` is for a workshop member who waits for a decision and gets no requests yet.
 */
export default function PushPermissionNotice({ isApplicant = false }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  const audience = isApplicant ? 'applicant' : role;
  const isWarning = audience === 'workshop_member';

  if (!permission || permission.isGranted) return null;
  return (
    <Notice
      tone={isWarning ? 'warning' : 'primary'}
      icon={isWarning ? 'notifications-off' : 'notifications'}
      title={t(`push.titles.${audience}`)}
      message={t(`push.messages.${audience}`)}
    >
      <Button
        variant="secondary"
        isCompact
        label={permission.canAskAgain ? t('push.allow') : t('common.openSettings')}
        isBusy={request.isPending}
        style={styles.button}
        onPress={permission.canAskAgain ? request.mutate : () => Linking.openSettings()}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.surface } });
