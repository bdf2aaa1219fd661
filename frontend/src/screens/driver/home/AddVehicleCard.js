import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  ListCard,
  ListRow,
  Row,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';

export default function AddVehicleCard({ isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVehicleForm = () => navigation.navigate('VehicleForm');

  if (isCompact) {
    return (
      <ListCard variant="tinted">
        <ListRow
          icon="car-sport"
          tone="brand"
          title={t('vehicles.add')}
          onPress={openVehicleForm}
        />
      </ListCard>
    );
  }
  return (
    <Card variant="tinted">
      <Row>
        <Column flex={1}>
          <Column gap="xxs">
            <AppText role="heading" variant="heading">
              {t('vehicles.emptyTitle')}
            </AppText>
            <AppText variant="caption" isMuted>
              {t('vehicles.emptyMessage')}
            </AppText>
          </Column>
          <Button
            isCompact
            icon="add"
            label={t('vehicles.add')}
            style={styles.button}
            onPress={openVehicleForm}
          />
        </Column>
        <Icon name="car-sport" size={80} color={colors.tintBorder} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', maxWidth: '100%' } });
