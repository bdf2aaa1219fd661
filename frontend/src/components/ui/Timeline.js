import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const DOT_SIZE = 22;
const LABEL_PADDING = spacing.md / 2;
const STATE_ICONS = { done: 'checkmark', aborted: 'close' };

/** `steps` are `{ label, time, state }`. `state` is "done", "aborted", "current" or "upcoming". */
export default function Timeline({ steps }) {
  return (
    <View role="list" style={styles.list}>
      {steps.map(({ label, time, state }, index) => (
        <Row key={index} role="listitem">
          <View style={styles.track}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <View style={[styles.dot, styles[state]]}>
              {state in STATE_ICONS && (
                <Icon name={STATE_ICONS[state]} size={14} color={colors.textInverse} />
              )}
            </View>
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </View>
          <AppText
            variant={state === 'current' ? 'bodyStrong' : 'body'}
            isMuted={state === 'upcoming'}
            style={styles.label}
          >
            {label}
          </AppText>
          <AppText variant="mono" isMuted>
            {time}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -LABEL_PADDING },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.tintBorder },
  hidden: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.primary },
  aborted: { backgroundColor: colors.textMuted },
  current: { borderWidth: 6, borderColor: colors.tintBorder, backgroundColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.track },
  label: { flex: 1, paddingVertical: LABEL_PADDING },
});
