import { Badge, FormField, ListCard, ListRow } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import ServicesField from './ServicesField';
import StepScreen from './StepScreen';
import { useStepForm } from './useStepForm';

const SERVICES_RULES = { validate: (services) => services.length > 0 || 'service_required' };

export default function ServicesStep({ applicant, step }) {
  const { t } = useTranslation();
  const form = useStepForm(applicant, step);
  return (
    <StepScreen step={step} form={form}>
      <ListCard>
        <ListRow
          icon="warning"
          tone="emergency"
          title={t('application.breakdownHelp')}
          right={<Badge tone="success" icon="checkmark" label={t('application.included')} />}
        />
      </ListCard>
      <FormField as={ServicesField} control={form.control} name="services" rules={SERVICES_RULES} />
    </StepScreen>
  );
}
