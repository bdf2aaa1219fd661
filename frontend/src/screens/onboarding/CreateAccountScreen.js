import { useForm } from 'react-hook-form';
import EmailField from '../../components/account/EmailField';
import NameField from '../../components/account/NameField';
import { Button, DiscardGuard, ErrorNotice, FormField, Notice, Screen } from '../../components/ui';
import { useSendEmailLink, useVerifyEmailCode } from '../../hooks/accountHooks';
import { useTranslation } from '../../i18n';
import { applyFieldErrors, REQUIRED_TEXT } from '../../utils/forms';
import { buildEmailCodeParams } from './emailCodeParams';
import LegalLinks from './LegalLinks';
import RoleChoice from './RoleChoice';

/** With the params `email` and `code`, the mailbox is already proved and no email is sent. */
export default function CreateAccountScreen({ navigation, route }) {
  const { email = '', code } = route.params ?? {};
  const isVerified = Boolean(code);
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { role: 'driver', name: '', email } });
  const { dirtyFields } = form.formState;
  const emailLinkMutation = useSendEmailLink();
  const verifyMutation = useVerifyEmailCode();
  const mutation = isVerified ? verifyMutation : emailLinkMutation;

  const submitForm = form.handleSubmit((values) => {
    if (isVerified) {
      verifyMutation.mutate({ ...values, code });
      return;
    }
    emailLinkMutation.mutate(values.email, {
      onSuccess: () => navigation.navigate('EmailCode', buildEmailCodeParams(values)),
      onError: (error) => applyFieldErrors(form, error),
    });
  });

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label={t('common.continue')} isBusy={mutation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('createAccount.title')} footer={footer} hasOfflineBanner={false}>
      {isVerified && <Notice message={t('createAccount.noAccountYet', { email })} />}
      <FormField as={RoleChoice} control={form.control} name="role" />
      <FormField
        as={NameField}
        control={form.control}
        name="name"
        rules={REQUIRED_TEXT}
        enterKeyHint={isVerified ? 'go' : 'next'}
        onSubmitEditing={isVerified ? submitForm : () => form.setFocus('email')}
      />
      {!isVerified && (
        <FormField
          as={EmailField}
          control={form.control}
          name="email"
          rules={REQUIRED_TEXT}
          hint={t('createAccount.emailHint')}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      )}
      <LegalLinks />
      <DiscardGuard isDirty={Boolean(dirtyFields.name || dirtyFields.email)} mutation={mutation} />
    </Screen>
  );
}
