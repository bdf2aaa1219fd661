import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import DocumentFileField from '../../../../components/media/DocumentFileField';
import { Button, DiscardGuard, Notice, Screen } from '../../../../components/ui';
import { useUploads } from '../../../../hooks/useUploads';
import { useTranslation } from '../../../../i18n';
import { formatIsoDate } from '../../../../utils/dateFormat';
import { buildCertificateValues } from '../applicationValues';
import CertificateFields from './CertificateFields';

function buildFormValues({ title = '', issuedOn, expiresOn } = {}, needsNewDates) {
  const parseDate = (isoDate) => (isoDate && !needsNewDates ? dayjs(isoDate).toDate() : null);
  return { title, issuedOn: parseDate(issuedOn), expiresOn: parseDate(expiresOn) };
}

export default function CertificateForm({
  title,
  applicant: { values, updateDraft },
  requirement,
  index = values.certificates.length,
  media,
  needsNewDates = false,
}) {
  const { kind, isRequired } = requirement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const certificate = values.certificates[index];
  const form = useForm({ defaultValues: buildFormValues(certificate, needsNewDates) });
  const uploader = useUploads({ initialMedia: media ? [media] : [] });
  const { isDirty, isSubmitted } = form.formState;
  const hasNewFile = uploader.uploads.some((upload) => upload.key !== media?.id);
  const replacement = useMutation({ mutationFn: replaceCertificate });

  // Closing after the render lets `DiscardGuard` see the success first.
  useEffect(() => {
    if (replacement.isSuccess) navigation.goBack();
  }, [replacement.isSuccess, navigation]);

  async function replaceCertificate(newCertificates) {
    const certificates = [...values.certificates];
    certificates.splice(index, 1, ...newCertificates);
    updateDraft({ values: { certificates } });
  }

  const saveCertificate = form.handleSubmit((fields) => {
    if (uploader.media.length === 0) return;
    const newCertificate = buildCertificateValues({
      kind,
      title: fields.title.trim(),
      issuedOn: formatIsoDate(fields.issuedOn),
      expiresOn: fields.expiresOn && formatIsoDate(fields.expiresOn),
      media: uploader.media[0],
    });
    replacement.mutate([newCertificate]);
  });

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={!uploader.isSettled}
      isBusy={!replacement.isIdle}
      onPress={saveCertificate}
    />
  );

  return (
    <Screen title={title} subtitle={t(`application.documentNames.${kind}`)} footer={footer}>
      <Notice tone="neutral" message={t(`application.documentHints.${kind}`)} />
      <DocumentFileField title={title} uploader={uploader} isSubmitted={isSubmitted} />
      <CertificateFields control={form.control} requirement={requirement} />
      {certificate && !isRequired && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('application.removeDocument')}
          isDisabled={!replacement.isIdle}
          onPress={() => replacement.mutate([])}
        />
      )}
      <DiscardGuard isDirty={isDirty || hasNewFile} mutation={replacement} />
    </Screen>
  );
}
