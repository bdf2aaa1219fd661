import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../components/ui';
import { useTranslation } from '../i18n';

/** The system picker for `mode` "date" or "time". It is open while it is mounted. */
export default function DatePicker({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const { t, language } = useTranslation();
  const [draft, setDraft] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        value={draft}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }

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
        locale={language}
        style={styles.spinner}
        value={draft}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
