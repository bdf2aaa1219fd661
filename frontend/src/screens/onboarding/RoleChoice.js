import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, IconTile } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { colors } from '../../theme/tokens';

const ROLE_ICONS = { driver: 'car-sport', workshop_member: 'construct' };

/** The roles that can sign up, as a radio group. */
export default function RoleChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('createAccount.roleLabel')} gap="sm">
      {Object.entries(ROLE_ICONS).map(([role, icon]) => {
        const isSelected = role === value;
        return (
          <Card
            key={role}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'tinted' : 'plain'}
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => onChange(role)}
          >
            <IconTile icon={icon} tone={isSelected ? 'brand' : 'primary'} />
            <Column gap="xxs" flex={1}>
              <AppText variant="heading">{t(`roles.${role}`)}</AppText>
              <AppText variant="caption" isMuted>
                {t(`createAccount.roleHints.${role}`)}
              </AppText>
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? colors.primary : colors.controlBorder}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.primary },
});
