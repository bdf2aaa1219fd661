import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { callPhoneNumber } from '../../utils/externalApps';
import { AppText, Avatar, ListCard, ListRow } from '../ui';

/** The person behind a case, with the workshop's phone number and description if given. */
export default function ContactCard({ name, email, phone, description, children }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow left={<Avatar name={name} />} title={name} subtitle={email} />
      {Boolean(phone) && (
        <ListRow
          icon="call"
          title={phone}
          subtitle={t('reviewer.fields.phone')}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      {children}
      {Boolean(description) && <AppText style={styles.description}>{description}</AppText>}
    </ListCard>
  );
}

const styles = StyleSheet.create({ description: { padding: spacing.lg } });
