import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConnectionBanner } from './connection-banner';
import { ErrorState, isNotFoundError } from './error-state';
import { ListSkeleton, SkeletonGroup } from './skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'error' | 'isFetching'> & {
  data: Data | undefined;
  refetch: () => unknown;
};

/** Returns the query's data, unless the server has since reported the resource as not found. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}

type QueryPlaceholderProps<Data> = { query: QueryState<Data>; skeleton?: ReactNode };

/** Renders the error or the skeleton of a query that has no data to show. */
export function QueryPlaceholder<Data>({
  query,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps<Data>) {
  if (!query.error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
}

type QueryContentProps<Data> = QueryPlaceholderProps<Data> & {
  /** Set to false for a nested query, so that a screen shows one banner. */
  hasBanner?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data (under a banner when it may be stale), its error, or a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  hasBanner = true,
  children,
}: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      {hasBanner && <ConnectionBanner error={query.error} />}
      {children(data)}
    </>
  );
}
