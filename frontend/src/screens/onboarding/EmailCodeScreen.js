import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorNotice,
  FormField,
  IconTile,
  Screen,
} from '../../components/ui';
import { useVerifyEmailCode } from '../../hooks/accountHooks';
import { useTranslation } from '../../i18n';
import ResendButton from './ResendButton';

const CODE_LENGTH = 8;
const CODE_RULES = {
  validate: (text) => text.replace(/[\s-]/g, '').length === CODE_LENGTH || 'incomplete_code',
};

function isAccountMissing(error) {
  return error?.code === 'account_details_required';
}

/**
 * Params: `email`; `code` from a link; `name` and `role` of a sign-up; and `isRequested` if this
 * device asked for the email, in which case a link's code is submitted at once.
 */
export default function EmailCodeScreen({ navigation, route }) {
  const { email, code: linkCode = '', name, role, isRequested = false } = route.params;
  const { t } = useTranslation();
  const form = useForm({ values: { code: linkCode } });
  const {
    mutate: verifyCode,
    reset: resetVerification,
    error,
    isPending,
  } = useVerifyEmailCode({
    onError: (verificationError, { code }) => {
      if (isAccountMissing(verificationError)) navigation.push('CreateAccount', { email, code });
    },
  });

  useEffect(() => {
    if (isRequested && linkCode) verifyCode({ email, code: linkCode, name, role });
  }, [email, isRequested, linkCode, name, role, verifyCode]);

  const submitCode = form.handleSubmit(({ code }) => verifyCode({ email, code, name, role }));

  function awaitNewCode() {
    resetVerification();
    form.reset({ code: '' });
    navigation.setParams({ code: '', isRequested: true });
  }

  const footer = (
    <>
      <ErrorNotice error={isAccountMissing(error) ? null : error} />
      <Button label={t('accounts.signIn')} isBusy={isPending} onPress={submitCode} />
    </>
  );

  return (
    <Screen
      title={isRequested ? t('emailCode.title') : t('accounts.signIn')}
      footer={footer}
      hasOfflineBanner={false}
    >
      <Card style={styles.card}>
        <IconTile icon={isRequested ? 'mail-unread' : 'mail-open'} size={56} />
        <Column gap="xxs" style={styles.texts}>
          <AppText isMuted align="center">
            {isRequested ? t('emailCode.sentTo') : t('emailCode.signingInAs')}
          </AppText>
          <AppText variant="heading" align="center">
            {email}
          </AppText>
        </Column>
      </Card>
      <FormField
        control={form.control}
        name="code"
        rules={CODE_RULES}
        label={t('emailCode.code')}
        hint={isRequested && t('emailCode.hint')}
        isMono
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        maxLength={20}
        enterKeyHint="go"
        style={styles.code}
        onSubmitEditing={submitCode}
      />
      <ResendButton email={email} isInitiallyDelayed={isRequested} onSent={awaitNewCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  texts: { alignSelf: 'stretch' },
  code: { minHeight: 64, fontSize: 26, letterSpacing: 5, textAlign: 'center' },
});
