import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../components/ui';
import { getLocale, useTranslation } from '../i18n';

/** The wheel of iOS, which has no dialog of its own. */
export default function DatePickerSheet({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draft)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant="light"
        locale={getLocale()}
        style={styles.spinner}
        value={draft}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
