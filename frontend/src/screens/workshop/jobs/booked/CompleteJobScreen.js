import { useForm } from 'react-hook-form';
import StatusCard from '../../../../components/job/StatusCard';
import UploadGrid from '../../../../components/media/UploadGrid';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FooterNote,
  FormField,
  PlaceholderScreen,
  Screen,
} from '../../../../components/ui';
import { useJob, useJobAction } from '../../../../hooks/jobHooks';
import { useUploads } from '../../../../hooks/useUploads';
import { useTranslation } from '../../../../i18n';
import { playSuccessHaptic } from '../../../../utils/haptics';
import { getJobTitle, getVehicleName } from '../../../../utils/jobLabels';
import { formatCents } from '../../../../utils/numberFormat';
import { joinDetails } from '../../../../utils/text';

const MAX_PHOTO_COUNT = 6;
const MAX_NOTE_LENGTH = 1_000;

function getPhotoState({ isSettled, mediaIds }) {
  if (!isSettled) return 'unsettled';
  return mediaIds.length > 0 ? 'ready' : 'missing';
}

export default function CompleteJobScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const query = useJob(jobId);
  const uploader = useUploads();
  const form = useForm({ defaultValues: { note: '' } });
  const mutation = useJobAction(jobId, 'mark_done', { onSuccess: playSuccessHaptic });
  const isDirty = form.formState.isDirty || uploader.uploads.length > 0;
  const photoState = getPhotoState(uploader);
  const title = t('workshopJobs.complete.title');
  const job = query.data;
  if (!job) return <PlaceholderScreen title={title} query={query} />;

  const markDone = form.handleSubmit(({ note }) =>
    mutation.mutate(
      { mediaIds: uploader.mediaIds, note },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>
        {t(`workshopJobs.photoStates.${photoState}`, {
          amount: formatCents(job.payment.amountCents),
        })}
      </FooterNote>
      <Button
        label={t('workshopJobs.complete.markDone')}
        isDisabled={photoState !== 'ready'}
        isBusy={mutation.isPending}
        onPress={markDone}
      />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={joinDetails(getJobTitle(job), getVehicleName(job.vehicle))}
      footer={footer}
    >
      <StatusCard
        icon="camera"
        title={t('workshopJobs.complete.introTitle')}
        message={t('workshopJobs.complete.introMessage')}
      />
      <UploadGrid
        uploader={uploader}
        maxCount={MAX_PHOTO_COUNT}
        label={t('workshopJobs.complete.photos')}
      />
      <FormField
        control={form.control}
        name="note"
        label={t('workshopJobs.complete.note')}
        hint={t('workshopJobs.complete.noteHint')}
        placeholder={t('workshopJobs.optional')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <DiscardGuard isDirty={isDirty && job.status === 'in_progress'} mutation={mutation} />
    </Screen>
  );
}
