import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import { Button, ErrorNotice, FormField } from '../../components/ui';
import { usePasswordSignIn, useSendEmailLink } from '../../hooks/accountHooks';
import { useTranslation } from '../../i18n';
import { applyFieldErrors, REQUIRED_TEXT } from '../../utils/forms';
import { buildEmailCodeParams } from './emailCodeParams';

const PASSWORD_RULES = { required: 'password_required' };

/** Signs in by password, or asks for an email link, which needs only the address. */
export default function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signInMutation = usePasswordSignIn();
  const emailLinkMutation = useSendEmailLink();
  const markRejectedFields = (error) => applyFieldErrors(form, error);

  const submitPassword = form.handleSubmit((credentials) => {
    emailLinkMutation.reset();
    signInMutation.mutate(credentials, { onError: markRejectedFields });
  });

  async function requestEmailLink() {
    signInMutation.reset();
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email');
    emailLinkMutation.mutate(email, {
      onSuccess: () => navigation.navigate('EmailCode', buildEmailCodeParams({ email })),
      onError: markRejectedFields,
    });
  }

  return (
    <>
      <FormField
        as={EmailField}
        control={form.control}
        name="email"
        rules={{ ...REQUIRED_TEXT, onChange: () => form.clearErrors('email') }}
        textContentType="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        as={PasswordField}
        control={form.control}
        name="password"
        rules={PASSWORD_RULES}
        label={t('accounts.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
      />
      <ErrorNotice error={signInMutation.error ?? emailLinkMutation.error} />
      <Button
        label={t('accounts.signIn')}
        isBusy={signInMutation.isPending}
        onPress={submitPassword}
      />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('welcome.emailLink')}
        isBusy={emailLinkMutation.isPending}
        onPress={requestEmailLink}
      />
    </>
  );
}
