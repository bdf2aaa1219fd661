import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { AppText, Card, Column, Icon, Row } from '../ui';

/** An item of a reviewer's list. `children` are its badges. */
export default function CaseCard({ left, title, subtitle, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row>
        {left}
        <Column gap="xxs" flex={1}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
          <Row wrap style={styles.badges}>
            {children}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { gap: 6, marginTop: spacing.xs } });
