import UploadGrid from '../../../components/media/UploadGrid';
import { FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

const MEDIA_KINDS = ['photo', 'video'];
const MAX_ATTACHMENT_COUNT = 6;
const MAX_DESCRIPTION_LENGTH = 1000;

/** A request's `description` field and its photos and videos. */
export default function DescriptionFields({ control, uploader, jobType, rules }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="description"
        rules={rules}
        label={t('requests.description')}
        placeholder={t(`requests.descriptionExamples.${jobType}`)}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <UploadGrid
        uploader={uploader}
        kinds={MEDIA_KINDS}
        maxCount={MAX_ATTACHMENT_COUNT}
        label={t('requests.media')}
      />
    </>
  );
}
