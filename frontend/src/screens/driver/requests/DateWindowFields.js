import dayjs from 'dayjs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DateField, FormField, Row } from '../../../components/ui';
import { useWrappingStyle } from '../../../components/ui/fontScale';
import { useTranslation } from '../../../i18n';
import { getServerTimeMs } from '../../../stores/serverClockStore';

const MIN_FIELD_WIDTH = 160;
const DEFAULT_WINDOW_DAYS = 7;
// The window ends at midnight, which must be within the server's 180 days.
const MAX_LEAD_DAYS = 178;

function getDateInDays(dayCount) {
  return dayjs(getServerTimeMs()).startOf('day').add(dayCount, 'day').toDate();
}

export function buildDefaultWindow() {
  return { windowStart: getDateInDays(1), windowEnd: getDateInDays(DEFAULT_WINDOW_DAYS) };
}

/** The `windowStart` and `windowEnd` of `form`. A later start moves the end along. */
export default function DateWindowFields({ form }) {
  const { t } = useTranslation();
  const fieldStyle = useWrappingStyle(MIN_FIELD_WIDTH);
  const [limits] = useState(() => ({
    minimumDate: getDateInDays(0),
    maximumDate: getDateInDays(MAX_LEAD_DAYS),
  }));
  const windowStart = useWatch({ control: form.control, name: 'windowStart' });

  function changeStart(date) {
    form.setValue('windowStart', date, { shouldDirty: true });
    if (date > form.getValues('windowEnd')) form.setValue('windowEnd', date);
  }

  const fieldProps = { as: DateField, control: form.control, ...limits };
  return (
    <Row wrap align="flex-start" gap="sm">
      <View style={fieldStyle}>
        <FormField
          {...fieldProps}
          name="windowStart"
          label={t('service.windowStart')}
          onChange={changeStart}
        />
      </View>
      <View style={fieldStyle}>
        <FormField
          {...fieldProps}
          name="windowEnd"
          label={t('service.windowEnd')}
          minimumDate={windowStart}
        />
      </View>
    </Row>
  );
}
