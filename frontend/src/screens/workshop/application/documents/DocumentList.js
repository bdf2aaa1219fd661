import { ListCard, QueryPlaceholder } from '../../../../components/ui';
import DocumentSlotRow from './DocumentSlotRow';
import MissingDocumentRow from './MissingDocumentRow';

function needsAttention({ problem, certificate }) {
  return Boolean(problem) || certificate.verdict !== 'verified' || certificate.isExpiringSoon;
}

/** The slots of `useDocuments`. Those that need attention come first. */
export default function DocumentList({ documents: { query, slots, isEditable } }) {
  if (!query.data) return <QueryPlaceholder query={query} shape="list" />;
  const sortedSlots = [
    ...slots.filter(needsAttention),
    ...slots.filter((slot) => !needsAttention(slot)),
  ];
  return (
    <ListCard>
      {sortedSlots.map((slot) =>
        slot.certificate ? (
          <DocumentSlotRow key={slot.index} slot={slot} isEditable={isEditable} />
        ) : (
          <MissingDocumentRow key={slot.requirement.kind} requirement={slot.requirement} />
        ),
      )}
    </ListCard>
  );
}
