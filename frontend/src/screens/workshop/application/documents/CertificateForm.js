import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import DocumentFileField from '../../../../components/media/DocumentFileField';
import { Button, DiscardGuard, Notice, Screen } from '../../../../components/ui';
import { useScrollToEnd } from '../../../../hooks/useScrollToEnd';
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
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const { isDirty, isSubmitted } = form.formState;
  const hasFile = uploader.media.length > 0;
  const hasNewFile = uploader.uploads.some((upload) => upload.key !== media?.id);
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that `DiscardGuard` has stopped intercepting the back action.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function replaceCertificate(newCertificates) {
    const certificates = [...values.certificates];
    certificates.splice(index, 1, ...newCertificates);
    updateDraft({ values: { certificates } });
    setIsSaved(true);
  }

  function saveCertificate(fields) {
    if (!hasFile) return;
    const newCertificate = buildCertificateValues({
      kind,
      title: fields.title.trim(),
      issuedOn: formatIsoDate(fields.issuedOn),
      expiresOn: fields.expiresOn && formatIsoDate(fields.expiresOn),
      media: uploader.media[0],
    });
    replaceCertificate([newCertificate]);
  }

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={!uploader.isSettled}
      isBusy={isSaved}
      onPress={form.handleSubmit(saveCertificate, hasFile ? scrollToEnd : undefined)}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={t(`application.documentNames.${kind}`)}
      footer={footer}
      scrollRef={scrollRef}
    >
      {!hasFile && <Notice tone="neutral" message={t(`application.documentHints.${kind}`)} />}
      <DocumentFileField title={title} uploader={uploader} isSubmitted={isSubmitted} />
      <CertificateFields control={form.control} requirement={requirement} />
      {certificate && !isRequired && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('application.removeDocument')}
          isDisabled={isSaved}
          onPress={() => replaceCertificate([])}
        />
      )}
      <DiscardGuard isDirty={(isDirty || hasNewFile) && !isSaved} />
    </Screen>
  );
}
