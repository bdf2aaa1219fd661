import { StyleSheet } from 'react-native';
import { getLocale } from '../../i18n';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import Column from './Column';

/** Content under a small upper-case heading. */
export default function Section({ title, children }) {
  return (
    <Column style={styles.section}>
      <AppText role="heading" variant="label" isMuted>
        {title.toLocaleUpperCase(getLocale())}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
