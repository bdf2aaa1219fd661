import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { endLoginLocally } from '../../../stores/loginStore';
import { spacing } from '../../../theme/tokens';

export default function SignOutButton() {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('profile.signOut')}
        style={styles.button}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        variant="primary"
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={endLoginLocally}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
