import { StyleSheet } from 'react-native';
import { AppText, BackButton, Badge, Column, Hero, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';
import AvatarPicker from './AvatarPicker';

export default function ProfileHero({ user }) {
  const { t } = useTranslation();
  return (
    <Hero>
      <BackButton />
      <Row gap="lg" style={styles.identity}>
        <AvatarPicker user={user} />
        <Column gap="xxs" flex={1}>
          <AppText role="heading" variant="title" color={colors.textInverse} numberOfLines={3}>
            {user.name}
          </AppText>
          <AppText
            variant="caption"
            color={colors.textInverse}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
          <Badge label={t(`roles.${user.role}`)} style={styles.role} />
        </Column>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.sm },
  role: { alignSelf: 'flex-start', marginTop: 6 },
});
