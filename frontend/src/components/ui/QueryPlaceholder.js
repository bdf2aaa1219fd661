import ErrorRow from './ErrorRow';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** What a `query` without data shows: its error with a retry, or a skeleton. */
export default function QueryPlaceholder({ query, shape }) {
  if (!query.isError) return <Skeleton shape={shape} />;
  const ErrorView = shape === 'row' ? ErrorRow : ErrorState;
  return <ErrorView error={query.error} onRetry={query.refetch} />;
}
