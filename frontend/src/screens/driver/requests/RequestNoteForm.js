import { useForm } from 'react-hook-form';
import { Button, DiscardGuard, ErrorNotice, Notice, Screen } from '../../../components/ui';
import { useUpdateRequest } from '../../../hooks/requestHooks';
import { useUploads } from '../../../hooks/useUploads';
import { useTranslation } from '../../../i18n';
import DescriptionFields from './DescriptionFields';

export default function RequestNoteForm({ job, onSaved }) {
  const { t } = useTranslation();
  const update = useUpdateRequest(job.id);
  const uploader = useUploads({ initialMedia: job.media });
  const form = useForm({ defaultValues: { description: job.description } });
  const { mediaIds, isSettled } = uploader;
  const hasMediaChanged = !isSettled || mediaIds.join() !== job.media.map(({ id }) => id).join();

  const saveNote = form.handleSubmit(({ description }) =>
    update.mutate({ description, mediaIds }, { onSuccess: onSaved }),
  );

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isDisabled={!isSettled}
        isBusy={update.isPending}
        onPress={saveNote}
      />
    </>
  );

  return (
    <Screen title={t('requests.noteTitle')} footer={footer}>
      <DescriptionFields control={form.control} uploader={uploader} jobType={job.type} />
      <Notice icon="lock-closed" message={t('requests.privacyNote')} />
      <DiscardGuard isDirty={form.formState.isDirty || hasMediaChanged} mutation={update} />
    </Screen>
  );
}
