import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Notice, Row, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { callEmergencyNumber } from '../../../utils/emergencyCall';

export default function SafetyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { label: t('safety.call'), onPress: callEmergencyNumber },
    { label: t('safety.stepsTitle'), onPress: () => navigation.navigate('Safety') },
  ];
  return (
    <Notice tone="warning" title={t('safety.noticeTitle')} message={t('safety.noticeMessage')}>
      <Row wrap gap="xl" style={styles.links}>
        {links.map(({ label, onPress }) => (
          <Touchable key={label} style={styles.link} onPress={onPress}>
            <AppText variant="bodyStrong" color={colors.warning} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the notice's padding.
  links: { rowGap: 0, marginVertical: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { fontSize: 14, textDecorationLine: 'underline' },
});
