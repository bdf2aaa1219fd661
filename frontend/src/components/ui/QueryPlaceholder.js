import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** What a `query` without data shows: its error with a retry, or a skeleton. */
export default function QueryPlaceholder({ query, shape }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton shape={shape} />;
}
