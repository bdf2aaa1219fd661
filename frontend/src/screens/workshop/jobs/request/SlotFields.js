import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { DateField, FormField, Notice, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { getServerTimeMs } from '../../../../stores/serverClockStore';
import { REQUIRED_VALUE } from '../../../../utils/forms';
import { MAX_SLOT_LEAD_DAYS } from './offerValues';

function isOutsideWindow(date, { windowStart, windowEnd }) {
  return dayjs(date).isBefore(windowStart, 'day') || dayjs(date).isAfter(windowEnd, 'day');
}

export default function SlotFields({ control, job }) {
  const { t } = useTranslation();
  const slotDate = useWatch({ control, name: 'slotDate' });
  const today = dayjs(getServerTimeMs()).startOf('day');
  const fieldProps = { as: DateField, control, rules: REQUIRED_VALUE };

  return (
    <>
      <Row align="flex-start">
        <FormField
          {...fieldProps}
          name="slotDate"
          label={t('workshopJobs.offer.date')}
          minimumDate={today.toDate()}
          maximumDate={today.add(MAX_SLOT_LEAD_DAYS, 'day').toDate()}
          flex={4}
        />
        <FormField
          {...fieldProps}
          name="slotStart"
          mode="time"
          label={t('workshopJobs.offer.time')}
          flex={3}
        />
      </Row>
      {slotDate && isOutsideWindow(slotDate, job) && (
        <Notice tone="warning" message={t('workshopJobs.offer.outsideWindow')} />
      )}
    </>
  );
}
