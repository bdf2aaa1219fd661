import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { useDisclosure } from '../hooks/useDisclosure';
import { useTranslation } from '../i18n';
import { colors, fonts, sizes } from '../theme/tokens';
import { AppText, BottomSheet, Button, FieldFrame, Icon, Touchable } from './ui';
import { fieldStyles } from './ui/FieldFrame';

/** The system's picker for one of `options`, each `{ value, label }`. `value` is "" for none. */
export default function PickerField({ label, error, icon, options, value, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const items = [{ value: '', label: t('common.choose') }, ...options];
  const isWheel = Platform.OS === 'ios';
  const boxStyle = [fieldStyles.box, error && fieldStyles.invalid];

  const picker = (
    <Picker
      testID="picker"
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      style={isWheel ? undefined : [styles.text, styles.dropdown]}
      itemStyle={styles.text}
      dropdownIconColor={colors.text}
      onValueChange={(selectedValue) => onChange(selectedValue)}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} {...item} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <FieldFrame label={label} error={error}>
        <View style={boxStyle}>
          <Icon name={icon} color={colors.primary} />
          {picker}
        </View>
      </FieldFrame>
    );
  }

  const text = items.find((item) => item.value === value).label;
  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}: ${text}`} style={boxStyle} onPress={sheet.onOpen}>
        <Icon name={icon} color={colors.primary} />
        <AppText isMuted={value === ''} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <BottomSheet
        {...sheet}
        title={label}
        footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
      >
        {picker}
      </BottomSheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, fontFamily: fonts.regular },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    borderWidth: 0,
    backgroundColor: colors.surface,
    fontSize: 16,
  },
  value: { flex: 1 },
});
