import { Button, ListCard, ListRow, QueryPlaceholder, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

/** The rows of `query` above a button that adds one. `empty` holds the props of a `ListRow`. */
export default function RecordSection({ title, query, renderRow, empty, addLabel, onAdd }) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {query.data ? (
        <ListCard>
          {query.data.length === 0 && <ListRow tone="neutral" {...empty} />}
          {query.data.map(renderRow)}
          {query.hasNextPage && (
            <Button
              variant="text"
              isCompact
              label={t('common.showMore')}
              isBusy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          <Button variant="text" isCompact icon="add" label={addLabel} onPress={onAdd} />
        </ListCard>
      ) : (
        <QueryPlaceholder query={query} shape="row" />
      )}
    </Section>
  );
}
