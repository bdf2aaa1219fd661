import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function WorkshopUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('workshops.title')}>
      <EmptyState
        icon="storefront"
        tone="neutral"
        title={t('workshops.unavailableTitle')}
        message={t('workshops.unavailableMessage')}
      >
        <Button label={t('common.back')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
