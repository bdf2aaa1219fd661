import ApprovalStatusBadge from '../../../components/approvals/ApprovalStatusBadge';
import ContactCard from '../../../components/approvals/ContactCard';
import {
  Avatar,
  KeyValueRow,
  ListCard,
  ListRow,
  Notice,
  PlaceholderScreen,
  Screen,
  Section,
} from '../../../components/ui';
import { useDecisions, useWorkshopCase } from '../../../hooks/approvalHooks';
import { useTranslation } from '../../../i18n';
import { formatDate } from '../../../utils/dateFormat';
import { formatKilometres } from '../../../utils/numberFormat';
import { formatAddress, formatServices } from '../../../utils/workshopLabels';
import DecisionLog from './DecisionLog';
import MemberDocuments from './MemberDocuments';
import SuspensionFooter from './SuspensionFooter';

export default function WorkshopCaseScreen({ route }) {
  const { workshopId } = route.params;
  const { t } = useTranslation();
  const caseQuery = useWorkshopCase(workshopId);
  const decisionsQuery = useDecisions(workshopId);
  const workshop = caseQuery.data;
  if (!workshop) return <PlaceholderScreen title={t('reviewer.workshop')} query={caseQuery} />;

  const { status, approvedAt, suspension, owner, employees, phone, description } = workshop;
  return (
    <Screen
      title={workshop.name}
      subtitle={approvedAt && t('reviewer.approvedOn', { date: formatDate(approvedAt) })}
      headerRight={<ApprovalStatusBadge status={status} />}
      footer={approvedAt !== null && <SuspensionFooter key={status} workshop={workshop} />}
      onRefresh={() => Promise.all([caseQuery.refetch(), decisionsQuery.refetch()])}
    >
      {suspension && (
        <Notice
          tone="error"
          icon="ban"
          title={t('reviewer.suspendedOn', { date: formatDate(suspension.createdAt) })}
          message={suspension.reasonCode ? t('reviewer.suspendedByExpiry') : suspension.reason}
        />
      )}
      <ListCard>
        <KeyValueRow label={t('reviewer.fields.name')} value={workshop.name} />
        <KeyValueRow label={t('reviewer.fields.address')} value={formatAddress(workshop)} />
        <KeyValueRow label={t('reviewer.fields.services')} value={formatServices(workshop)} />
        <KeyValueRow
          label={t('reviewer.fields.radius')}
          value={formatKilometres(workshop.radiusKm)}
        />
      </ListCard>
      {(owner.certificates.length > 0 || owner.pendingApplicationId !== null) && (
        <Section title={t('reviewer.certificates')}>
          <MemberDocuments member={owner} />
        </Section>
      )}
      <Section title={t('reviewer.owner')}>
        <ContactCard
          name={owner.name}
          email={owner.email}
          phone={phone}
          description={description}
        />
      </Section>
      {employees.length > 0 && (
        <Section title={t('reviewer.kindFilters.mechanic')}>
          {employees.map((employee) => (
            <MemberDocuments key={employee.id} member={employee}>
              <ListRow
                left={<Avatar name={employee.name} />}
                title={employee.name}
                right={<ApprovalStatusBadge status={employee.status} />}
              />
            </MemberDocuments>
          ))}
        </Section>
      )}
      <DecisionLog query={decisionsQuery} />
    </Screen>
  );
}
