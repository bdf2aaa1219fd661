import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  ListCard,
  ListRow,
  Screen,
  Section,
} from '../../../components/ui';
import { useUpdateWorkshopSettings } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { applyFieldErrors } from '../../../utils/forms';
import ApprovalNotice from '../application/ApprovalNotice';
import ContactFields from '../application/form/ContactFields';
import RadiusField from '../application/form/RadiusField';
import ReviewedDetails from './ReviewedDetails';

function buildFormValues({ description, phone, radiusKm }) {
  return { description, phone: phone ?? '', radiusKm };
}

export default function WorkshopSettingsForm({ applicant }) {
  const { workshop } = applicant;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useUpdateWorkshopSettings();
  const form = useForm({ defaultValues: buildFormValues(workshop) });
  const { isDirty } = form.formState;

  function handleSaved(savedWorkshop) {
    form.reset(buildFormValues(savedWorkshop));
    // The screen stays open, so `DiscardGuard` must also protect the next edit.
    mutation.reset();
    showToast(t('workshopSettings.saved'));
  }

  const saveSettings = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: handleSaved,
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('common.save')}
        isDisabled={!isDirty}
        isBusy={mutation.isPending}
        onPress={saveSettings}
      />
    </>
  );

  return (
    <Screen title={t('workshopSettings.title')} subtitle={workshop.name} footer={footer}>
      <ApprovalNotice />
      {workshop.status === 'approved' && (
        <ListCard>
          <ListRow
            icon="eye"
            title={t('workshopSettings.publicProfile')}
            subtitle={t('workshopSettings.publicProfileHint')}
            onPress={() => navigation.navigate('WorkshopProfile', { workshopId: workshop.id })}
          />
        </ListCard>
      )}
      <Section title={t('workshopSettings.instantFields')}>
        <ContactFields control={form.control} />
        <FormField as={RadiusField} control={form.control} name="radiusKm" centre={workshop} />
      </Section>
      <ReviewedDetails applicant={applicant} />
      <DiscardGuard isDirty={isDirty} mutation={mutation} />
    </Screen>
  );
}
