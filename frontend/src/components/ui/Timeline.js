import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const DOT_SIZE = 22;

/** `steps` are `{ label, time, state }`, where `state` is "done", "current" or "upcoming". */
export default function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map(({ label, time, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="flex-start" style={!isLast && styles.step}>
            {!isLast && <View style={styles.connector} />}
            <View style={[styles.dot, styles[state]]}>
              {state === 'done' && <Icon name="checkmark" size={14} color={colors.textInverse} />}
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
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { paddingBottom: spacing.md },
  connector: {
    position: 'absolute',
    top: DOT_SIZE,
    bottom: 0,
    left: DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.tintBorder,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 6, borderColor: colors.tintBorder, backgroundColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.track },
  label: { flex: 1 },
});
