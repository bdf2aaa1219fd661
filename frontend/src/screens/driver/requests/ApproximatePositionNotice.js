import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function ApproximatePositionNotice({ jobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="location"
      title={t('requests.approximateTitle')}
      message={t('requests.approximateMessage')}
    >
      <Button
        isCompact
        label={t('requests.placePin')}
        onPress={() => navigation.navigate('RequestPosition', { jobId })}
      />
    </Notice>
  );
}
