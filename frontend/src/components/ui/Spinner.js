import { ActivityIndicator } from 'react-native-paper';
import { useTranslation } from '../../i18n';
import { colors } from '../../theme/tokens';

export default function Spinner({ size = 20, color = colors.primary }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={color} />;
}
