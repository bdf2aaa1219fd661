import { StyleSheet } from 'react-native';
import { AppText, Row, Touchable } from '../../components/ui';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { sizes } from '../../theme/tokens';

/** The small print at the end of a screen before sign-in. */
export default function LegalLinks() {
  const links = useLegalLinks();
  return (
    <Row wrap gap="xl" justify="center" style={styles.row}>
      {links.map(({ label, openLink }) => (
        <Touchable key={label} role="link" style={styles.link} onPress={openLink}>
          <AppText variant="caption" isMuted style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto', rowGap: 0 },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
