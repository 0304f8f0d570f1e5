import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's `onEndReached`. After a failed read, only the teacher asks again. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}
