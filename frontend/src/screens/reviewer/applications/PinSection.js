import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListCard, ListRow, Notice, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import PinMap from './PinMap';

export default function PinSection({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('reviewer.fields.pin')}>
      {!application.isPinPlausible && <Notice tone="warning" message={t('reviewer.pinFar')} />}
      <ListCard>
        <PinMap application={application} style={styles.map} />
        <ListRow
          icon="map"
          title={t('reviewer.openMap')}
          subtitle={t('reviewer.postcodeCentre', { postcode: application.postcode })}
          onPress={() => navigation.navigate('ApplicationPin', { application })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
