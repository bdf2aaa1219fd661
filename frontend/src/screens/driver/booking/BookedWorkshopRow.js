import { useNavigation } from '@react-navigation/native';
import { IconButton, Row } from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { useTranslation } from '../../../i18n';
import { getAcceptedOffer } from '../../../utils/acceptedOffer';
import { callPhoneNumber } from '../../../utils/externalApps';

/** Opens the booked workshop's profile and calls it. `children` follow the Call button. */
export default function BookedWorkshopRow({ job, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workshop } = job;
  const { distanceKm } = getAcceptedOffer(job);

  function openProfile() {
    navigation.navigate('WorkshopProfile', { workshopId: workshop.id, distanceKm });
  }

  const controls = (
    <Row gap="sm">
      {Boolean(workshop.phone) && (
        <IconButton
          icon="call-outline"
          label={t('job.call')}
          onPress={() => callPhoneNumber(workshop.phone)}
        />
      )}
      {children}
      {!children && !workshop.phone && (
        <IconButton icon="chevron-forward" label={t('job.viewWorkshop')} onPress={openProfile} />
      )}
    </Row>
  );
  return (
    <WorkshopIdentity
      workshop={workshop}
      distanceKm={distanceKm}
      right={controls}
      style={style}
      onPress={openProfile}
    />
  );
}
