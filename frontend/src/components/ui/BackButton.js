import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useIsInTab } from './bottomInset';
import IconButton from './IconButton';

/** Goes back. It renders nothing in a tab or on the first screen of a stack. */
export default function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);
  const isInTab = useIsInTab();

  if (isInTab || isFirstScreen) return null;
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={navigation.goBack}
      {...buttonProps}
    />
  );
}
