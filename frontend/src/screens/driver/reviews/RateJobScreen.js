import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FooterNote,
  FormField,
  ListCard,
  PlaceholderScreen,
  Screen,
} from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { useJob } from '../../../hooks/jobHooks';
import { useCreateReview } from '../../../hooks/reviewHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { spacing } from '../../../theme/tokens';
import { applyFieldErrors } from '../../../utils/forms';
import { playSuccessHaptic } from '../../../utils/haptics';
import { getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { formatInteger } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import StarInput from './StarInput';

const MAX_TEXT_LENGTH = 1000;

export default function RateJobScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const mutation = useCreateReview(jobId);
  const form = useForm({ defaultValues: { stars: null, text: '' } });
  const hasText = Boolean(form.formState.dirtyFields.text);
  const job = jobQuery.data;

  if (!job) return <PlaceholderScreen title={t('reviews.title')} query={jobQuery} />;

  function handleSuccess() {
    playSuccessHaptic();
    showToast(t('reviews.thanks'));
    navigation.goBack();
  }

  const sendReview = form.handleSubmit((review) =>
    mutation.mutate(review, {
      onSuccess: handleSuccess,
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>{t('reviews.publicNote')}</FooterNote>
      <Button label={t('reviews.send')} isBusy={mutation.isPending} onPress={sendReview} />
    </>
  );

  return (
    <Screen
      title={t('reviews.title')}
      subtitle={joinDetails(getJobTitle(job), getVehicleName(job.vehicle))}
      footer={footer}
    >
      <ListCard>
        <WorkshopIdentity workshop={job.workshop} style={styles.workshop} />
        <View style={styles.stars}>
          <FormField
            as={StarInput}
            control={form.control}
            name="stars"
            rules={{ required: 'stars_required' }}
            label={t('reviews.question')}
          />
        </View>
      </ListCard>
      <FormField
        control={form.control}
        name="text"
        label={t('reviews.textLabel')}
        placeholder={t('reviews.textPlaceholder')}
        hint={t('reviews.textHint', { maxLength: formatInteger(MAX_TEXT_LENGTH) })}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <Button variant="text" label={t('reviews.later')} onPress={navigation.goBack} />
      <DiscardGuard isDirty={hasText} mutation={mutation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  workshop: { padding: spacing.lg },
  stars: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
