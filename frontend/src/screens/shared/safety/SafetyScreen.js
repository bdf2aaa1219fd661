import { Button, FooterNote, ListCard, ListRow, Screen, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { callEmergencyNumber } from '../../../utils/emergencyCall';
import CoordinatesCard from './CoordinatesCard';

const STEP_ICONS = {
  stop: 'car-sport',
  vest: 'shirt',
  leave: 'walk',
  triangle: 'triangle-outline',
  call: 'call',
};

/** What to do after a breakdown. It needs neither a connection nor a login. */
export default function SafetyScreen() {
  const { t } = useTranslation();
  const footer = (
    <>
      <FooterNote>{t('safety.callNote')}</FooterNote>
      <Button variant="danger" icon="call" label={t('safety.call')} onPress={callEmergencyNumber} />
    </>
  );
  return (
    <Screen title={t('safety.title')} footer={footer} hasOfflineBanner={false}>
      <CoordinatesCard />
      <Section title={t('safety.stepsTitle')}>
        <ListCard>
          {Object.entries(STEP_ICONS).map(([step, icon], index) => (
            <ListRow
              key={step}
              icon={icon}
              tone="warning"
              title={`${index + 1}. ${t(`safety.stepTitles.${step}`)}`}
              subtitle={t(`safety.stepMessages.${step}`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
