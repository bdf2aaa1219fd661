import PostcodeField from '../../../../components/PostcodeField';
import { FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { REQUIRED_TEXT } from '../../../../utils/forms';
import PositionFields from './PositionFields';
import StepScreen from './StepScreen';
import { useStepForm } from './useStepForm';

/** The pin follows each postcode that resolves, so a mismatch means that this one did not. */
function validatePostcode(text, { pin }) {
  if (text.trim() === '') return 'required';
  return text.replace(/\D/g, '') === pin?.postcode || 'unknown_postcode';
}

const POSTCODE_RULES = { validate: validatePostcode };

export default function AddressStep({ applicant, step }) {
  const { t } = useTranslation();
  const form = useStepForm(applicant, step);
  return (
    <StepScreen step={step} form={form}>
      <FormField
        control={form.control}
        name="address"
        rules={REQUIRED_TEXT}
        label={t('application.street')}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="next"
        maxLength={120}
        onSubmitEditing={() => form.setFocus('postcode')}
      />
      <FormField as={PostcodeField} control={form.control} name="postcode" rules={POSTCODE_RULES} />
      <PositionFields form={form} hasRadius={step.fields.includes('radiusKm')} />
    </StepScreen>
  );
}
