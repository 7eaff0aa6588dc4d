import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeletonCount?: number;
}

/** What a query shows while it has no data: a skeleton, or its error with Retry. */
export function QueryFallback({ query, skeletonCount }: QueryFallbackProps) {
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonCards count={skeletonCount} />;
}
