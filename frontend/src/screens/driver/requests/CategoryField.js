import { ChipGroup, FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { REQUIRED_VALUE } from '../../../utils/forms';
import { getCategoryLabel, SERVICE_CATEGORIES } from '../../../utils/jobLabels';

export default function CategoryField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      as={ChipGroup}
      control={control}
      name="category"
      rules={REQUIRED_VALUE}
      label={t('service.category')}
      options={SERVICE_CATEGORIES.map((value) => ({ value, label: getCategoryLabel(value) }))}
    />
  );
}
