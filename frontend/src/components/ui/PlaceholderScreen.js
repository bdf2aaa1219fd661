import QueryPlaceholder from './QueryPlaceholder';
import Screen from './Screen';

/** `if (!query.data) return <PlaceholderScreen title={title} query={query} />;` */
export default function PlaceholderScreen({ title, query, shape = 'detail' }) {
  return (
    <Screen title={title} hasOfflineBanner={false}>
      <QueryPlaceholder query={query} shape={shape} />
    </Screen>
  );
}
