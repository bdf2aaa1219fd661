import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import IconTile from './IconTile';

/** Says why there is nothing to show. `children` offer the next step. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText isMuted align="center">
            {message}
          </AppText>
        )}
      </Column>
      {Boolean(children) && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  actions: { minWidth: 180, maxWidth: '100%' },
});
