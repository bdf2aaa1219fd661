import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, Row, Screen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { colors, radius } from '../../../../theme/tokens';

/** The frame of a step. Its default footer validates `form` and opens the next step. */
export default function StepScreen({ step, form, footer, children }) {
  const { t } = useTranslation();

  const closeButton = (
    <IconButton icon="close" label={t('application.saveAndClose')} onPress={step.closeForm} />
  );
  const continueButton = form && (
    <Button
      label={step.returnsToSummary ? t('common.done') : t('common.continue')}
      onPress={form.handleSubmit(step.openNextStep)}
    />
  );

  return (
    <Screen
      title={t(`application.steps.${step.name}`)}
      subtitle={t('application.stepNumber', { number: step.number, total: step.count })}
      headerRight={closeButton}
      footer={footer ?? continueButton}
    >
      <Row aria-hidden gap="xs">
        {Array.from({ length: step.count }, (_, index) => (
          <View key={index} style={[styles.segment, index < step.number && styles.reached]} />
        ))}
      </Row>
      <AppText isMuted>{t(`application.stepIntros.${step.name}`)}</AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
