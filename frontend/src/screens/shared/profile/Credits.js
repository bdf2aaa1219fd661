import Constants from 'expo-constants';
import { Column, FooterNote } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function Credits() {
  const { t } = useTranslation();
  return (
    <Column gap="xxs">
      <FooterNote>{t('profile.version', { version: Constants.expoConfig?.version })}</FooterNote>
      <FooterNote>{t('profile.postcodeCredit')}</FooterNote>
    </Column>
  );
}
