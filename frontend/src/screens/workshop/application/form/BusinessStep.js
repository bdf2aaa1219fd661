import { FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { REQUIRED_TEXT } from '../../../../utils/forms';
import ContactFields from './ContactFields';
import StepScreen from './StepScreen';
import { useStepForm } from './useStepForm';

export default function BusinessStep({ applicant, step }) {
  const { t } = useTranslation();
  const form = useStepForm(applicant, step);
  return (
    <StepScreen step={step} form={form}>
      <FormField
        control={form.control}
        name="name"
        rules={REQUIRED_TEXT}
        label={t('application.name')}
        hint={t('application.nameHint')}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        maxLength={80}
      />
      {step.fields.includes('phone') && <ContactFields control={form.control} />}
    </StepScreen>
  );
}
