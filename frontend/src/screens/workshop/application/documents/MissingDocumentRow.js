import { useNavigation } from '@react-navigation/native';
import { Badge, ListRow } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { CERTIFICATE_ICONS } from '../../../../utils/certificateLabels';

export default function MissingDocumentRow({ requirement }) {
  const { kind, isRequired } = requirement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CERTIFICATE_ICONS[kind]}
      tone={isRequired ? 'primary' : 'neutral'}
      title={t(`certificateKinds.${kind}`)}
      subtitle={t(`application.documentNames.${kind}`)}
      right={
        <Badge tone={isRequired ? 'brand' : 'primary'} icon="add" label={t('application.add')} />
      }
      onPress={() => navigation.navigate('CertificateForm', { requirement })}
    />
  );
}
