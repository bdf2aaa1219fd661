import { Linking, StyleSheet } from 'react-native';
import { usePushPermission, useRequestPushPermission } from '../hooks/pushHooks';
import { useTranslation } from '../i18n';
import { useCurrentUser } from '../stores/loginStore';
import { colors } from '../theme/tokens';
import { Button, Notice } from './ui';

/** Explains what pushes are for before the system asks. It renders nothing once they are allowed. */
export default function PushPermissionNotice() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  const isWarning = role === 'workshop_member';

  if (!permission || permission.isGranted) return null;
  return (
    <Notice
      tone={isWarning ? 'warning' : 'primary'}
      icon={isWarning ? 'notifications-off' : 'notifications'}
      title={t(`push.titles.${role}`)}
      message={t(`push.messages.${role}`)}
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
