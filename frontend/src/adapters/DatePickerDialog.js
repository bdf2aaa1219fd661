import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android's picker. The library's component resets the selection whenever a handler changes. */
export default function DatePickerDialog({ mode, onConfirm, onCancel, ...pickerProps }) {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
