import {
  Button,
  ListCard,
  ListRow,
  NextPageButton,
  QueryPlaceholder,
  Section,
} from '../../../components/ui';

/** The rows of `query` above a button that adds one. `empty` holds the props of a `ListRow`. */
export default function RecordSection({ title, query, renderRow, empty, addLabel, onAdd }) {
  return (
    <Section title={title}>
      {query.data ? (
        <ListCard>
          {query.data.length === 0 && <ListRow tone="neutral" {...empty} />}
          {query.data.map(renderRow)}
          {query.hasNextPage && <NextPageButton query={query} />}
          <Button variant="text" isCompact icon="add" label={addLabel} onPress={onAdd} />
        </ListCard>
      ) : (
        <QueryPlaceholder query={query} shape="row" />
      )}
    </Section>
  );
}
