import MapPill from '../../../../components/map/MapPill';
import { useSharingStatus } from '../../../../hooks/positionSharingHooks';
import { useTranslation } from '../../../../i18n';
import { colors } from '../../../../theme/tokens';

const APPEARANCES = {
  active: { icon: 'radio', color: colors.success, labelKey: 'workshopJobs.sharing.active' },
  starting: { icon: 'locate', color: colors.textMuted, labelKey: 'workshopJobs.sharing.starting' },
};
const INACTIVE = {
  icon: 'eye-off',
  color: colors.error,
  labelKey: 'workshopJobs.sharing.inactive',
};

export default function SharingPill({ jobId }) {
  const { t } = useTranslation();
  const status = useSharingStatus(jobId);
  const { icon, color, labelKey } = APPEARANCES[status] ?? INACTIVE;
  return <MapPill icon={icon} color={color} label={t(labelKey)} />;
}
