import { StyleSheet } from 'react-native';
import { adapters } from '../../adapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../i18n';
import { colors } from '../../theme/tokens';
import { formatDate, formatTime } from '../../utils/dateFormat';
import AppText from './AppText';
import FieldFrame, { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatDate },
  time: { icon: 'time-outline', formatValue: formatTime },
};

/** Opens the system picker. `value` is a `Date` or null, and `mode` is "date" or "time". */
export default function DateField({
  label,
  hint,
  error,
  flex,
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  isClearable = false,
  onChange,
}) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { icon, formatValue } = MODES[mode];
  const text = value ? formatValue(value) : t('common.choose');

  function confirmDate(date) {
    picker.onClose();
    onChange(date);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <Row gap="sm">
        <Touchable
          aria-label={`${label}: ${text}`}
          style={[fieldStyles.box, styles.grow, error && fieldStyles.invalid]}
          onPress={picker.onOpen}
        >
          <AppText isMuted={!value} style={styles.grow}>
            {text}
          </AppText>
          <Icon name={icon} color={colors.textMuted} />
        </Touchable>
        {isClearable && value && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {picker.isVisible && (
        <adapters.DatePicker
          title={label}
          mode={mode}
          value={value ?? new Date(Math.max(new Date(), minimumDate ?? 0))}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={picker.onClose}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
