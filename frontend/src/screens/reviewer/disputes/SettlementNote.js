import { FooterNote } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatSettlement } from '../../../utils/disputeLabels';
import { formatCents } from '../../../utils/numberFormat';
import { useDecision } from './useDecision';

/** Shows both resulting amounts while the reviewer decides. */
export default function SettlementNote({ control, totalCents }) {
  const { t } = useTranslation();
  const decision = useDecision(control, totalCents);
  return (
    <FooterNote>
      {decision
        ? formatSettlement(totalCents, decision.refundCents)
        : t('disputeCase.undecidedNote', { amount: formatCents(totalCents) })}
    </FooterNote>
  );
}
