import { useTranslation } from '../../i18n';
import Button from './Button';

/** Loads the next page of a `usePagedQuery`. */
export default function NextPageButton({ query, label }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="text"
      label={label ?? t('common.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
