import DecisionRow from '../../../components/approvals/DecisionRow';
import {
  AppText,
  ListCard,
  NextPageButton,
  QueryPlaceholder,
  Section,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';

export default function DecisionLog({ query }) {
  const { t } = useTranslation();
  const decisions = query.data;
  return (
    <Section title={t('reviewer.decisionLog')}>
      {!decisions && <QueryPlaceholder query={query} shape="row" />}
      {decisions?.length === 0 && <AppText isMuted>{t('reviewer.noDecisions')}</AppText>}
      {decisions?.length > 0 && (
        <ListCard>
          {decisions.map((decision) => (
            <DecisionRow key={decision.id} decision={decision} />
          ))}
          {query.hasNextPage && <NextPageButton query={query} />}
        </ListCard>
      )}
    </Section>
  );
}
