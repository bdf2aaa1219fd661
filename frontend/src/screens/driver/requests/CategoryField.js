import { useWatch } from 'react-hook-form';
import PickerField from '../../../components/PickerField';
import { FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { REQUIRED_VALUE } from '../../../utils/forms';
import { getCategoryIcon, getCategoryLabel, SERVICE_CATEGORIES } from '../../../utils/jobLabels';

export default function CategoryField({ control }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  return (
    <FormField
      as={PickerField}
      control={control}
      name="category"
      rules={REQUIRED_VALUE}
      label={t('service.category')}
      icon={getCategoryIcon(category || 'other')}
      options={SERVICE_CATEGORIES.map((value) => ({ value, label: getCategoryLabel(value) }))}
    />
  );
}
