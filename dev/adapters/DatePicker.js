import { BottomSheet, Button } from '@pannio/frontend/src/components/ui';
import { useTranslation } from '@pannio/frontend/src/i18n';
import { colors, fonts, radius } from '@pannio/frontend/src/theme/tokens';
import { formatIsoDate, formatTime } from '@pannio/frontend/src/utils/dateFormat';
import { useState } from 'react';

/** The browser's date or time input in place of the system picker. */
export default function DatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const [parts, setParts] = useState({ date: formatIsoDate(value), time: formatTime(value) });
  const confirmDate = () => onConfirm(new Date(`${parts.date}T${parts.time}`));

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} isDisabled={!parts[mode]} onPress={confirmDate} />}
    >
      <input
        data-testid="date-picker"
        aria-label={title}
        type={mode}
        min={minimumDate && formatIsoDate(minimumDate)}
        max={maximumDate && formatIsoDate(maximumDate)}
        value={parts[mode]}
        style={inputStyle}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
      />
    </BottomSheet>
  );
}

const inputStyle = {
  padding: 14,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radius.field,
  fontFamily: fonts.regular,
  fontSize: 16,
};
