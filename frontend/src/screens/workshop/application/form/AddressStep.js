import { FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { REQUIRED_TEXT } from '../../../../utils/forms';
import PositionFields from './PositionFields';
import StepScreen from './StepScreen';
import { useStepForm } from './useStepForm';
import WorkshopPostcodeField from './WorkshopPostcodeField';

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
      <WorkshopPostcodeField form={form} />
      <PositionFields control={form.control} hasRadius={step.fields.includes('radiusKm')} />
    </StepScreen>
  );
}
