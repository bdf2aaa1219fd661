import { useWatch } from 'react-hook-form';
import { Button } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatCents } from '../../../../utils/numberFormat';
import { computeTotalCents } from './offerValues';

/** Names the total as it is typed, without re-rendering the rest of the form. */
export default function SendOfferButton({ control, ...buttonProps }) {
  const { t } = useTranslation();
  const [partsCents, labourCents] = useWatch({ control, name: ['partsCents', 'labourCents'] });
  const totalCents = computeTotalCents({ partsCents, labourCents });
  const label = totalCents
    ? t('workshopJobs.offer.sendTotal', { amount: formatCents(totalCents) })
    : t('workshopJobs.offer.send');
  return <Button label={label} {...buttonProps} />;
}
