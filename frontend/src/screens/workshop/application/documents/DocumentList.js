import { ListCard, QueryPlaceholder } from '../../../../components/ui';
import DocumentRow from './DocumentRow';
import MissingDocumentRow from './MissingDocumentRow';

function isSettled({ problem, certificate }) {
  return !problem && certificate.verdict === 'verified' && !certificate.isExpiringSoon;
}

/** The slots of `useDocuments`. Those that need attention come first. */
export default function DocumentList({ documents: { query, slots, isEditable } }) {
  if (!query.data) return <QueryPlaceholder query={query} shape="list" />;
  const sortedSlots = [...slots.filter((slot) => !isSettled(slot)), ...slots.filter(isSettled)];
  return (
    <ListCard>
      {sortedSlots.map((slot) =>
        slot.certificate ? (
          <DocumentRow key={slot.index} slot={slot} isEditable={isEditable} />
        ) : (
          <MissingDocumentRow key={slot.requirement.kind} requirement={slot.requirement} />
        ),
      )}
    </ListCard>
  );
}
