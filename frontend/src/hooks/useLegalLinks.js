import * as Linking from 'expo-linking';
import { useTranslation } from '../i18n';
import { showErrorToast } from '../utils/errorToasts';
import { useConfig } from './accountHooks';

/** Returns the operator's privacy policy and legal notice, each as `{ label, icon, openLink }`. */
export function useLegalLinks() {
  const { t } = useTranslation();
  const configQuery = useConfig();

  async function openConfiguredUrl(fieldName) {
    const { data: config, error } = configQuery.data ? configQuery : await configQuery.refetch();
    if (config) await Linking.openURL(config[fieldName]);
    else showErrorToast(error);
  }

  return [
    {
      label: t('accounts.privacyPolicy'),
      icon: 'shield-half',
      openLink: () => openConfiguredUrl('privacyPolicyUrl'),
    },
    {
      label: t('accounts.legalNotice'),
      icon: 'document-text',
      openLink: () => openConfiguredUrl('legalNoticeUrl'),
    },
  ];
}
